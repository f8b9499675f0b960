/** 40 characters, the longest name that must not clip. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

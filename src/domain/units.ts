export const POUNDS_PER_KG = 2.20462262;
export const CM_PER_INCH = 2.54;

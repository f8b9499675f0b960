export const BACKSPACE_KEY = 'backspace';

const MAX_LENGTH = 7;

/** Returns the text after one key of the number keypad. A digit replaces text that is not a number. */
export function applyKey(text: string, key: string): string {
  const numberText = /^[\d.]*$/.test(text) ? text : '';
  if (key === BACKSPACE_KEY) {
    return numberText.slice(0, -1);
  }
  if (numberText.length >= MAX_LENGTH) {
    return numberText;
  }
  if (key === '.') {
    return numberText.includes('.') ? numberText : `${numberText || '0'}.`;
  }
  return numberText === '0' ? key : numberText + key;
}

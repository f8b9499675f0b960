import { applyKey, BACKSPACE_KEY } from './keypad';

test.each([
  ['a point gets a leading zero', '', '.', '0.'],
  ['a second point is ignored', '1.5', '.', '1.5'],
  ['a digit replaces a lone zero', '0', '7', '7'],
  ['a digit replaces a flag', 'SV', '4', '4'],
  ['backspace removes the last character', '12', BACKSPACE_KEY, '1'],
])('%s', (_name, text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});

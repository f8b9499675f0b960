import { findNpiError, findTaxIdError } from './identifiers';

test.each(['1234567893', ' 1234-567-893 ', '123 456 7893', ''])('accepts the NPI "%s"', text => {
  expect(findNpiError(text)).toBeNull();
});

test.each([
  ['123456789', 'An NPI has 10 digits.'],
  ['2134567893', "This isn't a valid NPI. Check for a mistyped digit."],
])('refuses the NPI "%s"', (text, expected) => {
  expect(findNpiError(text)).toBe(expected);
});

test.each([
  ['12-3456789', null],
  ['123456789', null],
  ['12-345', 'A tax ID has 9 digits, like 12-3456789.'],
])('checks the tax id "%s"', (text, expected) => {
  expect(findTaxIdError(text)).toBe(expected);
});

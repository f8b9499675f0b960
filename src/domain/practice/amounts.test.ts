import { findAmountError, parseAmount } from './amounts';

test.each(['0.5', '.5', '0,5', ' 0.50 ', '0,500'])('reads "%s" as one half', text => {
  expect(parseAmount(text)).toBe(0.5);
});

test.each([
  ['1,250', 'Enter a number without commas, like 0.5 or 1000.'],
  ['0', 'Enter 0.001 to 100,000.'],
  [' ', 'Enter an amount.'],
])('refuses the amount "%s"', (text, expected) => {
  expect(findAmountError(text)).toBe(expected);
});

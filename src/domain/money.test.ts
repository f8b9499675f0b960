import { formatMoney, parseMoney } from './money';

test.each([
  ['$1,200.50', 120050],
  ['1200.5', 120050],
  [' $ 1200 ', 120000],
  ['.07', 7],
  ['19.99', 1999],
  ['0', 0],
])('"%s" is %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '$', '.', '12,50', '1.005', '-5', '1e3', '1,000,000.01'])(
  '"%s" is not an amount',
  text => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each([
  [120050, '$1,200.50'],
  [7, '$0.07'],
  [-2500, '-$25.00'],
])('%i cents is formatted as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

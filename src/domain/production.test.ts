import { explainLine, formatRangeName } from './production';

const LINE = {
  payerName: 'Self-pay',
  ageBand: { minAge: 0, maxAge: 12 },
  minutes: 75,
  rate: { amountCents: 1250, unit: 'minute' },
  unitCount: 75,
  isRaisedToMinimum: false,
} as const;

test('a line explains its payer, age band and arithmetic', () => {
  expect(explainLine(LINE)).toBe('Self-pay, under 13 · 75 min × $12.50');
});

test('a line says that it was raised to the minimum', () => {
  expect(explainLine({ ...LINE, payerName: 'Insurance', isRaisedToMinimum: true })).toBe(
    'Insurance, under 13 · 75 min × $12.50, raised to minimum',
  );
});

test('a quarter-hour rate shows the unit count', () => {
  expect(
    explainLine({ ...LINE, rate: { amountCents: 14500, unit: 'quarterHour' }, unitCount: 5 }),
  ).toBe('Self-pay, under 13 · 75 min = 5 units × $145.00');
});

test('a missing rate shows only the minutes', () => {
  expect(explainLine({ ...LINE, rate: null, unitCount: null })).toBe('Self-pay, under 13 · 75 min');
});

test.each([
  ['2027-01-12', '2027-01-12', 'Tue, Jan 12'],
  ['2026-12-01', '2026-12-31', 'Last month'],
  ['2026-12-22', '2027-01-20', 'Custom'],
])('the range from %s to %s is named "%s"', (firstDate, lastDate, expected) => {
  expect(formatRangeName({ firstDate, lastDate }, '2027-01-12')).toBe(expected);
});

import { createDateRange, formatDateRange, getPresetRange, isRangeTooLong } from './dateRange';

const TODAY = '2028-03-01';

test.each([
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['thisWeek', '2028-02-27', '2028-03-04'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('the %s preset runs from %s to %s', (preset, firstDate, lastDate) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ firstDate, lastDate });
});

test('dates picked in reverse are put in order', () => {
  expect(createDateRange('2028-01-09', '2028-01-03')).toEqual({
    firstDate: '2028-01-03',
    lastDate: '2028-01-09',
  });
});

test.each([
  ['2028-12-31', false],
  ['2029-01-01', true],
])('a range from 2028-01-01 to %s is too long: %s', (lastDate, expected) => {
  expect(isRangeTooLong({ firstDate: '2028-01-01', lastDate })).toBe(expected);
});

test.each([
  ['2028-01-11', '2028-01-11', 'Tue, Jan 11'],
  ['2027-01-12', '2027-01-12', 'Jan 12, 2027'],
  ['2028-01-03', '2028-01-09', 'Jan 3–9'],
  ['2028-01-03', '2028-02-09', 'Jan 3 – Feb 9'],
  ['2027-01-03', '2027-02-09', '1/3/27–2/9/27'],
  ['2027-12-27', '2028-01-02', '12/27/27–1/2/28'],
])('%s to %s is formatted as "%s"', (firstDate, lastDate, expected) => {
  expect(formatDateRange({ firstDate, lastDate }, TODAY)).toBe(expected);
});

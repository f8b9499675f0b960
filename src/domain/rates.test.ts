import { findMinAgeError, formatAgeBand } from './rates';

const SCHOOL_AGE = { minAge: 6, maxAge: 12 };
const BANDS = [{ minAge: 0, maxAge: 5 }, SCHOOL_AGE, { minAge: 13, maxAge: null }];

test.each([
  [0, null, 'All ages'],
  [0, 12, 'Under 13'],
  [6, 12, 'Ages 6–12'],
  [6, 6, 'Age 6'],
  [13, null, '13 and over'],
])('minAge=%s and maxAge=%s is formatted as "%s"', (minAge, maxAge, expected) => {
  expect(formatAgeBand({ minAge, maxAge })).toBe(expected);
});

test.each([
  [' 18 ', undefined],
  ['13', 'A band already starts at 13.'],
  ['2.5', 'Enter a whole age from 1 to 120.'],
  ['', 'Enter a whole age from 1 to 120.'],
])('a new band from "%s" has the error %s', (text, expected) => {
  expect(findMinAgeError(text, BANDS)).toBe(expected);
});

test('an edited band cannot start in the next band', () => {
  expect(findMinAgeError('13', BANDS, SCHOOL_AGE)).toBe('Enter a whole age from 1 to 12.');
});

import { describeTimezone, searchTimezones } from './timezones';

test.each([
  [' TEXAS ', 'America/Chicago'],
  ['pacific time', 'America/Los_Angeles'],
  ['São Paulo', 'America/Sao_Paulo'],
])('"%s" finds %s first', (searchText, expected) => {
  expect(searchTimezones(searchText)[0]).toBe(expected);
});

test('an uncommon suggested zone is listed once, before the common ones', () => {
  expect(searchTimezones('', ['Europe/Berlin', 'Europe/Berlin']).slice(0, 2)).toEqual([
    'Europe/Berlin',
    'America/New_York',
  ]);
});

test.each([
  ['America/Chicago', 'Central Time'],
  ['America/Puerto_Rico', 'Puerto Rico'],
])('%s is named "%s"', (timezone, expected) => {
  expect(describeTimezone(timezone).name).toBe(expected);
});

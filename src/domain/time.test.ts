import { formatTimeRange, resolveClockTime, toIsoString } from './time';

const TIMEZONE = 'America/Chicago';

function resolveTime(clockTime, windowStart) {
  return toIsoString(resolveClockTime(clockTime, Date.parse(windowStart), TIMEZONE));
}

test('a clock time later than the window start is on the same day', () => {
  expect(resolveTime({ hour: 23, minute: 40 }, '2027-01-12T17:40-06:00')).toBe(
    '2027-01-13T05:40:00.000Z',
  );
});

test('a clock time earlier than the window start is on the next day', () => {
  expect(resolveTime({ hour: 0, minute: 25 }, '2027-01-12T17:40-06:00')).toBe(
    '2027-01-13T06:25:00.000Z',
  );
});

test('a clock time after the change to daylight saving uses the new offset', () => {
  expect(resolveTime({ hour: 3, minute: 10 }, '2027-03-13T19:00-06:00')).toBe(
    '2027-03-14T08:10:00.000Z',
  );
});

test('a range within the morning names AM once', () => {
  expect(formatTimeRange('2027-01-12T14:06Z', '2027-01-12T15:21Z', TIMEZONE)).toBe('8:06–9:21 AM');
});

test('a range across noon names AM and PM', () => {
  expect(formatTimeRange('2027-01-12T17:41Z', '2027-01-12T18:26Z', TIMEZONE)).toBe(
    '11:41 AM–12:26 PM',
  );
});

import { buildCase, buildChart, buildTime } from '../../../test/fixtures';
import { DAY_MS, toIsoString } from '../time';

import { detectTwelveHourShift, getDefaultEntryTime } from './caseTimes';

test.each([
  ['09:58', '21:58', 12],
  ['21:58', '09:58', -12],
  ['09:58', '10:58', null],
])(
  'changing the start from %s to %s offers a shift of %p hours',
  (oldStart, newStart, expected) => {
    expect(detectTwelveHourShift(buildTime(oldStart), Date.parse(buildTime(newStart)))).toBe(
      expected,
    );
  },
);

test("an entry on a past day's chart defaults to its last reading", () => {
  const now = Date.parse(buildTime('10:32')) + 3 * DAY_MS;

  const time = getDefaultEntryTime(buildChart(), buildCase(), now, {
    hr: { measuredAt: buildTime('11:14') },
  });

  expect(toIsoString(time)).toBe(buildTime('11:14'));
});

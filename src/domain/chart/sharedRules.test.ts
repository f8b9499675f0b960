// The server's test suite runs the same cases.
import rules from '../../../server/tests/shared_rules.json';

import { parseCellInput } from './cellInput';
import { computeDoseTotals, computeLimitFraction } from './doseTotals';
import { completeDrugEntry } from './entries';
import { alignShift, shiftTime } from './timeShifts';

const FLAG_TEXTS = { plus: '+', sv: 'SV' };

function parseDoseCase({ entries, context }) {
  return [
    entries.map(entry => completeDrugEntry(entry, 'user-1')),
    { ...context, now: Date.parse(context.now) },
  ];
}

test.each(rules.cellValidation)('cell validation: $name', ({ kind, value, flag, isValid }) => {
  const text = `${value ?? ''}${FLAG_TEXTS[flag] ?? ''}`;

  expect(parseCellInput(kind, text).error === undefined).toBe(isValid);
});

test.each(rules.timeShifts)('time shift: $name', ({ instant, shifts, expected }) => {
  expect(Date.parse(shiftTime(instant, shifts))).toBe(Date.parse(expected));
});

test.each(rules.shiftAlignments)('shift alignment: $name', ({ shift, anesStart, expected }) => {
  expect(alignShift(shift, anesStart)).toEqual(expected);
});

test.each(rules.doseTotals)('dose totals: $name', testCase => {
  expect(computeDoseTotals(...parseDoseCase(testCase))).toEqual(testCase.expectedTotals);
});

test.each(rules.limitFractions)('limit fraction: $name', testCase => {
  const expected = testCase.expected === null ? null : expect.closeTo(testCase.expected, 4);

  expect(computeLimitFraction(...parseDoseCase(testCase))).toEqual(expected);
});

import rules from '../../../server/tests/substances/shared_rules.json';
import { buildDrugEntry, buildTime } from '../../../test/fixtures';

import { listProblems, sumGivenDoses } from './balance';
import { isSameName } from './witness';

test.each(rules.givenAmounts)(
  'in a one-hour case, $name',
  ({ doses, unit, weightKg, expected }) => {
    const entries = doses.map(dose => buildDrugEntry({ start: buildTime('10:00'), ...dose }));
    const anesEnd = buildTime('11:00');

    expect(sumGivenDoses(entries, unit, { weightKg, anesEnd, now: Date.parse(anesEnd) })).toEqual(
      expected,
    );
  },
);

test.each(rules.problems)('$name', ({ entry, given, expected }) => {
  expect(listProblems(entry ?? undefined, given)).toEqual(expected);
});

test.each(rules.sameNames)(
  '$name equals $otherName: $expected',
  ({ name, otherName, expected }) => {
    expect(isSameName(name, otherName)).toBe(expected);
  },
);

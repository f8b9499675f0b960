import { buildDrugEntry, buildTime } from '../../../test/fixtures';

import { buildConfirmationEdits, findConfirmationBlocker } from './doseConfirmation';

const CONTEXT = { weightKg: 20, anesEnd: buildTime('10:30'), now: Date.parse(buildTime('11:00')) };

test.each([
  ['noStart', { start: null }, {}],
  ['afterEnd', { start: buildTime('10:31') }, {}],
  ['inFuture', { start: buildTime('11:01') }, { anesEnd: null }],
  ['noWeight', { amount: null, amountPerKg: 0.1 }, { weightKg: null }],
  ['noWeight', { type: 'infusion', unit: 'mcg/kg/min' }, { weightKg: null }],
  [null, { start: buildTime('10:30') }, {}],
])('the blocker is %s for a dose with %j', (expected, doseFields, contextFields) => {
  expect(
    findConfirmationBlocker(buildDrugEntry(doseFields), { ...CONTEXT, ...contextFields }),
  ).toBe(expected);
});

test('a confirmed dose keeps the amount that was shown', () => {
  const dose = buildDrugEntry({ amount: 3, amountPerKg: 0.15, isConfirmed: false });

  expect(buildConfirmationEdits([dose], [], CONTEXT)).toMatchObject([
    { type: 'upsertDrugEntry', entry: { amount: 3, isConfirmed: true } },
  ]);
});

test('a dose with a blocker cannot be confirmed as given', () => {
  expect(buildConfirmationEdits([buildDrugEntry({ start: null })], [], CONTEXT)).toBeNull();
});

test('a dose that was not given is removed', () => {
  expect(buildConfirmationEdits([buildDrugEntry({ start: null })], ['dose-1'], CONTEXT)).toEqual([
    { type: 'deleteDrugEntry', entryId: 'dose-1' },
  ]);
});

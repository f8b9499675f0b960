import { buildDrugEntry, buildTime } from '../../../test/fixtures';

import { formatColumnRanges } from './columnText';
import { describeHistoryItem } from './history';

const CONTEXT = {
  timezone: 'UTC',
  getStaffNames: (...userIds) => userIds.map(() => 'Dr. Ana Reyes').join(),
};
const DOSE_OPERATION = { type: 'upsertDrugEntry', entry: buildDrugEntry() };

function describeChange(operation, replacedOperation = null) {
  return describeHistoryItem({ operation, replacedOperation }, CONTEXT);
}

test.each([
  [{ providerIds: ['user-1'] }, 'Providers: Dr. Ana Reyes'],
  [{ providerIds: [] }, 'Providers: cleared'],
  [{ anesthesiaType: 'deepSedation' }, 'Anesthesia type: Deep sedation'],
  [{ anesEnd: buildTime('10:30'), stage: 'postop' }, 'Anesthesia end: Jan 12, 10:30 AM'],
  [{ allergies: [] }, 'Allergies: None known'],
  [{ allergies: [{ substance: 'Latex', reaction: 'Hives' }] }, 'Allergies: Latex (Hives)'],
  [{ baseline: { hr: 92, rr: null } }, 'Baseline vitals: Heart rate 92, Respiration cleared'],
  [{ dischargeCriteria: { hydrated: true } }, 'Discharge criteria: Hydrated (Yes)'],
  [{ painScore: 0 }, 'Pain, 0 to 10: 0'],
])('%j reads "%s"', (fields, expected) => {
  expect(describeChange({ type: 'updateFields', fields }).summary).toBe(expected);
});

test('a removal says what was removed', () => {
  expect(describeChange({ type: 'deleteDrugEntry', entryId: 'dose-1' }, DOSE_OPERATION)).toEqual({
    summary: 'Removed Propofol 20 mg · IV · 10:01 AM',
  });
});

test('an edited dose shows its previous value', () => {
  const operation = { ...DOSE_OPERATION, entry: buildDrugEntry({ amount: 30 }) };

  expect(describeChange(operation, DOSE_OPERATION).previousValue).toBe(
    'Was Propofol 20 mg · IV · 10:01 AM',
  );
});

test('consecutive columns read as one range', () => {
  expect(formatColumnRanges(['10:00', '10:05', '10:10', '10:40'].map(buildTime), 'UTC')).toBe(
    '10:00–10:10 AM, 10:40 AM',
  );
});

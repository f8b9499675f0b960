import { toMilliseconds } from '../time';

import type { DoseContext } from './doseTotals';
import type { ChartEdit, DrugEntry } from './types';

export type ConfirmationBlocker = 'noStart' | 'afterEnd' | 'inFuture' | 'noWeight';

/** Returns why a template dose cannot be confirmed as given. */
export function findConfirmationBlocker(
  { start, amount, unit }: DrugEntry,
  { anesEnd, weightKg, now }: DoseContext,
): ConfirmationBlocker | null {
  if (start === null) {
    return 'noStart';
  }
  if (anesEnd !== null && toMilliseconds(start) > toMilliseconds(anesEnd)) {
    return 'afterEnd';
  }
  if (toMilliseconds(start) > now) {
    return 'inFuture';
  }
  return amount === null || (unit.includes('/kg/') && weightKg === null) ? 'noWeight' : null;
}

/** Confirms `doses` at their current amounts, and removes those not given. Null if one has a blocker. */
export function buildConfirmationEdits(
  doses: readonly DrugEntry[],
  notGivenIds: readonly string[],
  context: DoseContext,
): ChartEdit[] | null {
  if (
    doses.some(dose => !notGivenIds.includes(dose.id) && findConfirmationBlocker(dose, context))
  ) {
    return null;
  }
  return doses.map(dose =>
    notGivenIds.includes(dose.id)
      ? { type: 'deleteDrugEntry', entryId: dose.id }
      : { type: 'upsertDrugEntry', entry: { ...dose, isConfirmed: true } },
  );
}

import { groupBy } from '../collections';
import { MINUTE_MS, toMilliseconds } from '../time';

import { floorToColumn } from './cells';
import type { Drug, DrugEntry } from './types';

export interface DrugRow {
  name: string;
  category: DrugEntry['category'];
  entries: DrugEntry[];
  /** True when a bolus shares a column with an infusion, so the row draws one above the other. */
  isStacked: boolean;
}

export function isSameDrug(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

function hasBolusDuringInfusion(entries: readonly DrugEntry[]): boolean {
  const bolusColumns = entries.flatMap(({ type, start }) =>
    type === 'bolus' && start ? [floorToColumn(start)] : [],
  );
  return entries.some(
    ({ type, start, end }) =>
      type === 'infusion' &&
      bolusColumns.some(
        column =>
          column >= floorToColumn(start ?? Infinity) && column <= floorToColumn(end ?? Infinity),
      ),
  );
}

/** Groups entries by drug, in the order of each drug's first dose. */
export function listDrugRows(entries: readonly DrugEntry[]): DrugRow[] {
  return [...groupBy(entries, entry => entry.drug.toLowerCase()).values()].flatMap(group =>
    group[0]
      ? [
          {
            name: group[0].drug,
            category: group[0].category,
            entries: group,
            isStacked: hasBolusDuringInfusion(group),
          },
        ]
      : [],
  );
}

/** Returns an entry of the same dose within a minute of `entry`. */
export function findSimilarDose(
  entries: readonly DrugEntry[],
  entry: DrugEntry,
): DrugEntry | undefined {
  return entries.find(
    ({ drug, amount, unit, start }) =>
      isSameDrug(drug, entry.drug) &&
      amount === entry.amount &&
      unit === entry.unit &&
      Math.abs(toMilliseconds(start ?? Infinity) - toMilliseconds(entry.start ?? 0)) <= MINUTE_MS,
  );
}

/** Returns the practice's drug of this name, or one described by its last entry if the list lacks it. */
export function findDrug(
  name: string,
  drugs: readonly Drug[],
  entries: readonly DrugEntry[],
): Drug | undefined {
  const entry = entries.filter(({ drug }) => isSameDrug(drug, name)).at(-1);
  return drugs.find(drug => isSameDrug(drug.name, name)) ?? (entry && describeDrug(entry));
}

function describeDrug({
  id,
  drug,
  category,
  type,
  unit,
  concentrationMgPerMl,
  route,
  limit,
}: DrugEntry): Drug {
  return {
    id,
    version: 0,
    name: drug,
    category,
    doseUnits: type === 'bolus' ? [unit as Drug['doseUnits'][number]] : [],
    rateUnit: type === 'infusion' ? (unit as Drug['rateUnit']) : null,
    concentrationMgPerMl,
    routes: [route],
    dosePresets: [],
    ratePresets: [],
    limit,
    cartridgeMl: null,
    controlledSchedule: null,
    allergyTerms: [],
    isFavorite: false,
    isArchived: true,
  };
}

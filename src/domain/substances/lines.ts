import { getAmountUnit, isGiven } from '../chart/doseTotals';
import { isSameDrug } from '../chart/drugRows';
import type { Chart, Drug } from '../chart/types';
import { toMilliseconds } from '../time';

import { listProblems, sumGivenDoses } from './balance';
import { findDraft } from './drafts';
import type { ControlledDrug, SubstanceCase, SubstanceDraft, SubstanceLine } from './types';

interface CaseSources {
  chart: Chart;
  /** Undefined until the server's lines have been read once. */
  storedLines: readonly SubstanceLine[] | undefined;
  drugs: readonly Drug[];
  drafts: readonly SubstanceDraft[];
  now: number;
}

const INFUSED_UNITS = ['mcg', 'mg', 'mL'] as const;

function getLogUnit({ doseUnits, rateUnit }: Drug): ControlledDrug['unit'] {
  return doseUnits[0] ?? INFUSED_UNITS.find(unit => unit === getAmountUnit(rateUnit ?? '')) ?? 'mg';
}

export function listControlledDrugs(drugs: readonly Drug[]): ControlledDrug[] {
  return drugs.flatMap(drug => {
    const { name, category, controlledSchedule: schedule, concentrationMgPerMl } = drug;
    return schedule
      ? { name, category, schedule, concentrationMgPerMl, unit: getLogUnit(drug) }
      : [];
  });
}

/** Returns the line of a drug that was neither given nor logged. */
export function createEmptyLine(drug: ControlledDrug): SubstanceLine {
  return { drug, given: { amount: 0, tolerance: 0 }, problems: ['notLogged'], revisions: [] };
}

/** Returns a case's lines with the totals of `chart`, which may hold doses that the server lacks. */
export function listCaseLines({
  chart,
  storedLines,
  drugs,
  drafts,
  now,
}: CaseSources): SubstanceLine[] {
  const { weightKg, anesEnd, sentAt } = chart;
  const context = { weightKg, anesEnd, now: toMilliseconds(sentAt ?? now) };
  const givenDoses = chart.drugEntries.filter(dose => isGiven(dose, context));
  // Only the server knows what the drug list said when a sent chart was written.
  const isDrugListCurrent = chart.state === 'draft' || storedLines === undefined;
  const candidates = [
    ...listControlledDrugs(isDrugListCurrent ? drugs : []).map(createEmptyLine),
    ...drafts.filter(draft => draft.chartId === chart.id).map(draft => createEmptyLine(draft.drug)),
    ...(storedLines ?? []),
  ];
  const linesByName = new Map(candidates.map(line => [line.drug.name.toLowerCase(), line]));

  return [...linesByName.values()]
    .flatMap(({ drug, revisions }) => {
      const doses = givenDoses.filter(dose => isSameDrug(dose.drug, drug.name));
      if (doses.length === 0 && revisions.length === 0 && !findDraft(drafts, chart.id, drug.name)) {
        return [];
      }
      const given = sumGivenDoses(doses, drug.unit, context);
      return { drug, given, revisions, problems: listProblems(revisions[0], given) };
    })
    .sort((first, second) => first.drug.name.localeCompare(second.drug.name));
}

export function isIncomplete(line: SubstanceLine): boolean {
  return line.problems.length > 0;
}

/** Returns the cases that have incomplete lines, each with only those lines. */
export function filterIncompleteCases(cases: readonly SubstanceCase[]): SubstanceCase[] {
  return cases
    .map(item => ({ ...item, lines: item.lines.filter(isIncomplete) }))
    .filter(item => item.lines.length > 0);
}

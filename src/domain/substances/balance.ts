// The server has the same rules. server/tests/substances/shared_rules.json checks both.

import { computeDoseTotals, convertToMg, type DoseContext } from '../chart/doseTotals';
import type { DrugEntry } from '../chart/types';
import { roundTo } from '../numbers';

import type { GivenAmount, SubstanceEntry, SubstanceProblem } from './types';

export const INFUSION_TOLERANCE_PERCENT = 2;

export function roundAmount(amount: number): number {
  return roundTo(amount, 3);
}

function convertDose(dose: DrugEntry, unit: string, context: DoseContext): number | null {
  const [total] = computeDoseTotals([dose], context);
  if (total === undefined || total.amount === null || total.unit === unit) {
    return total?.amount ?? null;
  }
  const [sourceFactor, targetFactor] = [total.unit, unit].map(name =>
    name === 'mL' ? dose.concentrationMgPerMl : convertToMg(1, name),
  );
  return sourceFactor && targetFactor ? (total.amount * sourceFactor) / targetFactor : null;
}

export function sumGivenDoses(
  doses: readonly DrugEntry[],
  unit: string,
  context: DoseContext,
): GivenAmount {
  let total = 0;
  let infusedTotal = 0;
  for (const dose of doses) {
    const amount = convertDose(dose, unit, context);
    if (amount === null) {
      return { amount: null, tolerance: 0 };
    }
    total += amount;
    infusedTotal += dose.type === 'infusion' ? amount : 0;
  }
  const tolerance = (infusedTotal * INFUSION_TOLERANCE_PERCENT) / 100;
  return { amount: roundAmount(total), tolerance: roundAmount(tolerance) };
}

/** Returns the amount drawn but not accounted for. It is negative if more was used than drawn. */
export function computeDifference(entry: SubstanceEntry, given: GivenAmount): number | null {
  return given.amount === null
    ? null
    : roundAmount(entry.drawn - given.amount - entry.wasted - entry.returned);
}

/** Returns the wasted amount that balances `entry`, or null if none does. */
export function computeRemainder(entry: SubstanceEntry, given: GivenAmount): number | null {
  const remainder = computeDifference({ ...entry, wasted: 0 }, given);
  return remainder !== null && remainder >= 0 ? remainder : null;
}

export function listProblems(
  entry: SubstanceEntry | undefined,
  given: GivenAmount,
): SubstanceProblem[] {
  if (!entry) {
    return ['notLogged'];
  }
  const problems: SubstanceProblem[] = [];
  const difference = computeDifference(entry, given);
  if (difference === null) {
    problems.push('unknownTotal');
  } else if (Math.abs(difference) > given.tolerance) {
    problems.push('unbalanced');
  }
  if (entry.drawn > 0 && !entry.witnessName) {
    problems.push('noWitness');
  }
  return problems;
}

// The server has the same rules. server/tests/shared_rules.json checks both.

import { groupBy } from '../collections';
import { roundTo } from '../numbers';
import { MINUTE_MS, toMilliseconds } from '../time';

import type { DrugEntry } from './types';

const MG_PER_UNIT: Record<string, number | undefined> = { g: 1000, mg: 1, mcg: 0.001 };
const GAS_UNITS = ['%', 'L/min'];

export interface DoseContext {
  weightKg: number | null;
  anesEnd: string | null;
  now: number;
}

export interface DoseTotal {
  drug: string;
  unit: string;
  /** Null while a per-kg dose or rate waits for the chart's weight. */
  amount: number | null;
}

export function isGiven(entry: DrugEntry, { anesEnd, now }: DoseContext): boolean {
  if (entry.start === null || toMilliseconds(entry.start) > now) {
    return false;
  }
  const isAfterEnd = anesEnd !== null && toMilliseconds(entry.start) > toMilliseconds(anesEnd);
  return !(entry.offsetMin !== null && isAfterEnd);
}

/** Returns the time up to which an infusion has run. */
export function getInfusionEnd(entry: DrugEntry, { anesEnd, now }: DoseContext): number {
  return Math.min(toMilliseconds(entry.end ?? anesEnd ?? now), now);
}

export function getAmountUnit(unit: string): string {
  return unit.replace(/\/.*/, '');
}

/** Returns null for a unit that is not a mass. */
export function convertToMg(amount: number, unit: string): number | null {
  const mgPerUnit = MG_PER_UNIT[getAmountUnit(unit)];
  return mgPerUnit === undefined ? null : amount * mgPerUnit;
}

/** Returns the amount that a rate delivers in one hour, or null if it needs the weight. */
export function computeHourlyAmount(
  rate: number,
  unit: string,
  weightKg: number | null,
): number | null {
  const hourlyAmount = unit.endsWith('/min') ? rate * 60 : rate;
  if (!unit.includes('/kg/')) {
    return hourlyAmount;
  }
  return weightKg === null ? null : hourlyAmount * weightKg;
}

function computeGivenAmount(entry: DrugEntry, context: DoseContext): number | null {
  if (entry.start === null || !isGiven(entry, context)) {
    return 0;
  }
  if (entry.type === 'bolus' || entry.amount === null) {
    return entry.amount;
  }
  const minutes =
    Math.max(0, getInfusionEnd(entry, context) - toMilliseconds(entry.start)) / MINUTE_MS;
  const hourlyAmount = computeHourlyAmount(entry.amount, entry.unit, context.weightKg);
  return hourlyAmount === null ? null : (hourlyAmount * minutes) / 60;
}

function convertGivenAmount(entry: DrugEntry, unit: string, context: DoseContext): number | null {
  const amount = computeGivenAmount(entry, context);
  const mgPerUnit = MG_PER_UNIT[unit];
  if (amount === null || mgPerUnit === undefined) {
    return amount;
  }
  return (convertToMg(amount, entry.unit) ?? 0) / mgPerUnit;
}

/** Sums in the unit of the first bolus. Without a bolus, 1,000 mcg or more is given in mg. */
function sumGroup(entries: DrugEntry[], context: DoseContext): DoseTotal[] {
  const firstBolus = entries.find(entry => entry.type === 'bolus');
  const [firstEntry] = entries;
  if (!firstEntry) {
    return [];
  }
  const { drug } = firstEntry;
  const unit = getAmountUnit((firstBolus ?? firstEntry).unit);
  const amounts = entries.map(entry => convertGivenAmount(entry, unit, context));
  if (amounts.includes(null)) {
    return [{ drug, unit, amount: null }];
  }
  const total = amounts.reduce((sum: number, amount) => sum + (amount ?? 0), 0);
  if (!firstBolus && unit === 'mcg' && total >= 1000) {
    return [{ drug, unit: 'mg', amount: roundTo(total / 1000, 3) }];
  }
  return [{ drug, unit, amount: roundTo(total, 3) }];
}

/** Returns one total for each drug's mass units, and one for each of its other units. Gases have none. */
export function computeDoseTotals(
  entries: readonly DrugEntry[],
  context: DoseContext,
): DoseTotal[] {
  const givenEntries = entries.filter(
    entry => !GAS_UNITS.includes(entry.unit) && isGiven(entry, context),
  );
  const groups = groupBy(givenEntries, entry => {
    const unit = getAmountUnit(entry.unit);
    return `${entry.drug.toLowerCase()}/${unit in MG_PER_UNIT ? 'mass' : unit}`;
  });
  return [...groups.values()].flatMap(group => sumGroup(group, context));
}

/** Returns the share of the local anesthetic limit used. Shares of different agents add up. */
export function computeLimitFraction(
  entries: readonly DrugEntry[],
  context: DoseContext,
): number | null {
  const { weightKg } = context;
  if (weightKg === null) {
    return null;
  }
  return entries.reduce((fraction, entry) => {
    if (entry.limit === null) {
      return fraction;
    }
    const limitMg = Math.min(entry.limit.mgPerKg * weightKg, entry.limit.mg);
    return fraction + (convertGivenAmount(entry, 'mg', context) ?? 0) / limitMg;
  }, 0);
}

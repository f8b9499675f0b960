import { t } from '../../translations';
import { formatApproximate, formatNumber } from '../numbers';
import { joinDetails } from '../text';

import {
  computeDoseTotals,
  isGiven,
  type DoseContext,
  computeHourlyAmount,
  convertToMg,
  type DoseTotal,
} from './doseTotals';
import type { DrugEntry } from './types';

type Dose = Pick<DrugEntry, 'type' | 'amount' | 'unit' | 'concentrationMgPerMl'>;

/** "32 mg", or "1.5 mg/kg" for a template dose that waits for the weight. */
export function formatDose({
  amount,
  amountPerKg,
  unit,
}: Pick<DrugEntry, 'amount' | 'amountPerKg' | 'unit'>): string {
  return amount === null
    ? `${formatNumber(amountPerKg ?? 0)} ${unit}/kg`
    : `${formatNumber(amount)} ${unit}`;
}

export function formatTotals(totals: readonly DoseTotal[]): string {
  return totals
    .map(({ amount, unit }) =>
      amount === null
        ? t('drugs.needsWeight')
        : `${formatNumber(amount, amount < 10 ? 3 : 1)} ${unit}`,
    )
    .join(' + ');
}

/** A drug's total. A gas has none, so it gets its unit. */
export function summarizeDoses(entries: readonly DrugEntry[], context: DoseContext): string {
  const givenEntry = entries.find(entry => isGiven(entry, context));
  if (!givenEntry) {
    return t('drugs.states.pending');
  }
  return formatTotals(computeDoseTotals(entries, context)) || givenEntry.unit;
}

export function formatPerKg(
  amount: number | null,
  unit: string,
  weightKg: number | null,
): string | null {
  return amount && weightKg && unit !== 'puffs'
    ? `${formatApproximate(amount / weightKg)} ${unit}/kg`
    : null;
}

function formatVolume(
  { type, amount, unit, concentrationMgPerMl }: Dose,
  weightKg: number | null,
): string | null {
  const deliveredAmount =
    amount && (type === 'bolus' ? amount : computeHourlyAmount(amount, unit, weightKg));
  const mg = deliveredAmount && convertToMg(deliveredAmount, unit);
  if (!mg || !concentrationMgPerMl) {
    return null;
  }
  return `${formatApproximate(mg / concentrationMgPerMl)} ${type === 'bolus' ? 'mL' : 'mL/hr'}`;
}

/** "1.5 mg/kg · 3.2 mL" for a bolus, and "18.9 mL/hr" for an infusion. */
export function formatEquivalents(dose: Dose, weightKg: number | null): string {
  return joinDetails(
    dose.type === 'bolus' && formatPerKg(dose.amount, dose.unit, weightKg),
    formatVolume(dose, weightKg),
  );
}

export function formatConcentration(
  mgPerMl: number | null,
  doseUnit: string | null,
): string | null {
  if (mgPerMl === null) {
    return null;
  }
  return doseUnit === 'mcg'
    ? `${formatNumber(mgPerMl * 1000)} mcg/mL`
    : `${formatNumber(mgPerMl)} mg/mL`;
}

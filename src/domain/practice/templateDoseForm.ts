import Joi from 'joi';

import { t } from '../../translations';
import type { Drug } from '../chart/types';
import { formatNumber } from '../numbers';
import { joinDetails } from '../text';
import { createRuleSchema } from '../validation';

import { findAmountError, parseAmount, toFieldText } from './amounts';
import type { TemplateDose } from './types';

const MAX_MINUTES_BY_TIMING = { before: 120, after: 600 };

export const DOSE_TIMINGS = ['before', 'atStart', 'after'] as const;

export type UnitChoice = Pick<TemplateDose, 'unit' | 'isPerKg'>;

export interface DoseFormValues extends Omit<TemplateDose, 'amount' | 'offsetMin'> {
  amount: string;
  timing: (typeof DOSE_TIMINGS)[number];
  minutes: string;
}

export function getDoseType({ unit }: Pick<TemplateDose, 'unit'>): 'bolus' | 'infusion' {
  return unit.includes('/') || unit === '%' ? 'infusion' : 'bolus';
}

/** Includes `savedUnit`, which the drug list may have dropped since the dose was saved. */
export function listUnitChoices(drug: Drug, savedUnit: TemplateDose['unit']): UnitChoice[] {
  const units = [...new Set([...drug.doseUnits, drug.rateUnit ?? savedUnit, savedUnit])];
  return units.flatMap(unit => {
    const fixedChoice = { unit, isPerKg: false };
    const canBePerKg = getDoseType({ unit }) === 'bolus' && unit !== 'puffs';
    return canBePerKg ? [fixedChoice, { unit, isPerKg: true }] : fixedChoice;
  });
}

export function formatDoseUnit({ unit, isPerKg }: UnitChoice): string {
  return isPerKg ? `${unit}/kg` : unit;
}

function getTiming(offsetMin: number): DoseFormValues['timing'] {
  if (offsetMin === 0) {
    return 'atStart';
  }
  return offsetMin < 0 ? 'before' : 'after';
}

/** "1.5 mg/kg" */
export function formatTemplateAmount(dose: TemplateDose): string {
  return `${formatNumber(dose.amount)} ${formatDoseUnit(dose)}`;
}

/** "IV · 5 min after start" */
export function describeDoseTiming({ route, offsetMin }: TemplateDose): string {
  return joinDetails(
    t(`drugs.routes.${route}`),
    t(`templates.offsets.${getTiming(offsetMin)}`, { count: Math.abs(offsetMin) }),
  );
}

/** A new dose's amount starts empty, because the app never proposes a dose. */
export function createDoseFormValues(drug: Drug, dose?: TemplateDose): DoseFormValues {
  const offsetMin = dose?.offsetMin ?? 0;
  return {
    drug: drug.name,
    amount: toFieldText(dose?.amount),
    unit: dose?.unit ?? drug.doseUnits[0] ?? drug.rateUnit ?? 'mg',
    isPerKg: dose?.isPerKg ?? false,
    route: dose?.route ?? drug.routes[0] ?? 'iv',
    timing: getTiming(offsetMin),
    minutes: offsetMin === 0 ? '' : String(Math.abs(offsetMin)),
  };
}

export function buildTemplateDose({
  amount,
  timing,
  minutes,
  ...values
}: DoseFormValues): TemplateDose {
  const offsetsByTiming = { before: -Number(minutes), atStart: 0, after: Number(minutes) };
  return { ...values, amount: parseAmount(amount) ?? 0, offsetMin: offsetsByTiming[timing] };
}

function findMinutesError(text: string, { timing }: DoseFormValues): string | null {
  if (timing === 'atStart') {
    return null;
  }
  const minutes = Number(text);
  const maximum = MAX_MINUTES_BY_TIMING[timing];
  return Number.isInteger(minutes) && minutes >= 1 && minutes <= maximum
    ? null
    : t('templates.minutesRange', { maximum });
}

export const DOSE_FORM_SCHEMA = Joi.object({
  amount: createRuleSchema((text: string) => findAmountError(text)),
  minutes: createRuleSchema(findMinutesError),
});

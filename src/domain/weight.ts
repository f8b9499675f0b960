import { t } from '../translations';

import { countWholeMonths, type LocalDate } from './dates';
import { formatNumber, roundTo } from './numbers';
import { POUNDS_PER_KG } from './units';

export type WeightUnit = 'kg' | 'lb';

export const MAX_WEIGHTS: Record<WeightUnit, number> = { kg: 500, lb: 1102 };

/** Wide bounds that catch a unit mix-up or a misplaced digit. They are not growth percentiles. */
const PLAUSIBLE_RANGES = [
  { maxAgeMonths: 5, minKg: 2, maxKg: 10 },
  { maxAgeMonths: 11, minKg: 5, maxKg: 13 },
  { maxAgeMonths: 23, minKg: 7, maxKg: 17 },
  { maxAgeMonths: 47, minKg: 9, maxKg: 24 },
  { maxAgeMonths: 71, minKg: 12, maxKg: 32 },
  { maxAgeMonths: 95, minKg: 15, maxKg: 42 },
  { maxAgeMonths: 119, minKg: 18, maxKg: 55 },
  { maxAgeMonths: 143, minKg: 22, maxKg: 70 },
  { maxAgeMonths: 179, minKg: 27, maxKg: 95 },
  { maxAgeMonths: 215, minKg: 35, maxKg: 120 },
  { maxAgeMonths: Infinity, minKg: 38, maxKg: 150 },
];

/** Returns null unless `text` is a number within the limit of `unit`, optionally followed by `unit`. */
export function parseWeight(text: string, unit: WeightUnit): number | null {
  const match = new RegExp(`^(\\d+(?:[.,]\\d{0,2})?)\\s*(?:${unit}s?)?$`, 'i').exec(text.trim());
  const weight = Number(match?.[1]?.replace(',', '.'));
  return weight > 0 && weight <= MAX_WEIGHTS[unit] ? weight : null;
}

/** Returns `text` under `unit` and its conversion under the other unit, which is empty for invalid text. */
export function convertWeightText(text: string, unit: WeightUnit): Record<WeightUnit, string> {
  const weight = parseWeight(text, unit);
  if (unit === 'kg') {
    return { kg: text, lb: weight === null ? '' : String(roundTo(weight * POUNDS_PER_KG, 1)) };
  }
  return { kg: weight === null ? '' : String(roundTo(weight / POUNDS_PER_KG, 2)), lb: text };
}

export function formatWeight(weightKg: number | null): string | null {
  return weightKg === null ? null : t('cases.weightKg', { weight: formatNumber(weightKg, 1) });
}

/** "21 kg (46.3 lb)" */
export function formatWeightInBothUnits(weightKg: number): string {
  return t('patients.weightInBothUnits', {
    kg: formatNumber(weightKg, 1),
    lb: formatNumber(weightKg * POUNDS_PER_KG, 1),
  });
}

export function isWeightPlausible(weightKg: number, dob: LocalDate, onDate: LocalDate): boolean {
  const ageMonths = countWholeMonths(dob, onDate);
  const range = PLAUSIBLE_RANGES.find(({ maxAgeMonths }) => ageMonths <= maxAgeMonths);
  return range !== undefined && weightKg >= range.minKg && weightKg <= range.maxKg;
}

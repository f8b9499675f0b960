import { t } from '../translations';

import { formatMoney } from './money';
import type { Schemas } from './types';

export type AgeBand = Schemas['AgeBand'];
export type Payer = Schemas['PayerResponse'];
export type Rate = Schemas['Rate'];
export type RateTable = Schemas['RateTable'];

export const MAX_RATE_CENTS = 1_000_000;
export const MAX_BAND_COUNT = 8;
const MAX_AGE = 120;

export function formatAgeBand({ minAge, maxAge }: AgeBand): string {
  if (maxAge === null) {
    return minAge === 0 ? t('rates.ages.all') : t('rates.ages.from', { minAge });
  }
  if (minAge === 0) {
    return t('rates.ages.under', { age: maxAge + 1 });
  }
  return t(minAge === maxAge ? 'rates.ages.exactly' : 'rates.ages.between', { minAge, maxAge });
}

export function formatRate({ amountCents, unit }: Rate): string {
  return t(`rates.perUnit.${unit}`, { amount: formatMoney(amountCents) });
}

export function findRate(table: RateTable, payerId: string, minAge: number): Rate | undefined {
  return table.rates.find(rate => rate.payerId === payerId && rate.minAge === minAge);
}

/** Checks the first age of a new band, or of `editedBand`, which must stay between its neighbors. */
export function findMinAgeError(
  text: string,
  bands: AgeBand[],
  editedBand?: AgeBand,
): string | undefined {
  const bandBelow = editedBand && bands.find(band => band.maxAge === editedBand.minAge - 1);
  const minimum = (bandBelow?.minAge ?? 0) + 1;
  const maximum = editedBand?.maxAge ?? MAX_AGE;
  const age = Number(text);
  if (!Number.isInteger(age) || age < minimum || age > maximum) {
    return t('rates.bands.invalid', { minimum, maximum });
  }
  const isDuplicate = !editedBand && bands.some(band => band.minAge === age);
  return isDuplicate ? t('rates.bands.duplicate', { age }) : undefined;
}

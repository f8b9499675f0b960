import { t } from '../../translations';
import { formatNumber } from '../numbers';
import { MAX_DRUG_AMOUNT } from '../validation';

// Doses are shown with three decimals, so a smaller amount would read as 0.
const MIN_AMOUNT = 0.001;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,250" could be 1250 or 1.25, which is too wide a guess for a dose.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}$/;

/** Returns null unless `text` is one unambiguous number. Some keypads have only a decimal comma. */
export function parseAmount(text: string): number | null {
  const numberText = text.trim();
  const isNumber = DECIMAL_NUMBER.test(numberText) && !AMBIGUOUS_NUMBER.test(numberText);
  return isNumber ? Number(numberText.replace(',', '.')) : null;
}

export function findAmountError(text: string, isRequired = true): string | null {
  const amount = parseAmount(text);
  if (text.trim() === '') {
    return isRequired ? t('drugList.amountRequired') : null;
  }
  if (amount === null) {
    return t('drugList.invalidNumber');
  }
  return amount >= MIN_AMOUNT && amount <= MAX_DRUG_AMOUNT
    ? null
    : t('drugList.amountRange', { minimum: MIN_AMOUNT, maximum: formatNumber(MAX_DRUG_AMOUNT) });
}

export function toFieldText(value: number | null | undefined): string {
  return String(value ?? '');
}

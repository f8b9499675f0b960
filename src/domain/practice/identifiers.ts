import { t } from '../../translations';

// An NPI's check digit also covers this prefix, which stands for US health care.
const NPI_ISSUER_PREFIX = '80840';

function removeSeparators(text: string): string {
  return text.replace(/[\s.\u2010-\u2015-]/g, '');
}

function hasLuhnCheckDigit(digits: string): boolean {
  const total = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / 10) + (product % 10);
  }, 0);
  return total % 10 === 0;
}

export function findNpiError(text: string): string | null {
  const digits = removeSeparators(text);
  if (text.trim() === '') {
    return null;
  }
  if (!/^\d{10}$/.test(digits)) {
    return t('settings.provider.npiLength');
  }
  return hasLuhnCheckDigit(NPI_ISSUER_PREFIX + digits) ? null : t('settings.provider.npiMistyped');
}

export function findTaxIdError(text: string): string | null {
  const isValid = text.trim() === '' || /^\d{9}$/.test(removeSeparators(text));
  return isValid ? null : t('settings.practice.taxIdLength');
}

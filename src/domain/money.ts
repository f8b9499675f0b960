import { formatNumber } from './numbers';

export const MAX_CENTS = 100_000_000;

// A comma must separate thousands, because "12,50" could mean 12.50 or 1,250.
const AMOUNT_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Returns cents, or null unless `text` is a dollar amount from 0 to `MAX_CENTS`. */
export function parseMoney(text: string): number | null {
  const [, dollars = '', fraction = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && fraction === '') {
    return null;
  }
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return cents <= MAX_CENTS ? cents : null;
}

/** "$1,200.50" */
export function formatMoney(cents: number): string {
  const dollars = formatNumber(Math.floor(Math.abs(cents) / 100));
  const fraction = String(Math.abs(cents) % 100).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}$${dollars}.${fraction}`;
}

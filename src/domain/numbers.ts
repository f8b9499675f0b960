export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Writes a leading zero, no trailing zeros and thousands separators, as ISMP advises for doses. */
export function formatNumber(value: number, maxDecimalCount = 3): string {
  const [whole = '', fraction] = String(roundTo(value, maxDecimalCount)).split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

/** Formats a computed amount with fewer decimals the larger it is. */
export function formatApproximate(value: number): string {
  if (value >= 100) {
    return formatNumber(value, 0);
  }
  if (value >= 10) {
    return formatNumber(value, 1);
  }
  return formatNumber(value, value >= 0.1 ? 2 : 3);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

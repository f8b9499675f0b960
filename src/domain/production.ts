import { t } from '../translations';

import { type DateRange, findRangePreset, formatDateRange, isSingleDay } from './dateRange';
import { formatDate, type LocalDate } from './dates';
import { formatMoney } from './money';
import { formatAgeBand } from './rates';
import { joinDetails } from './text';
import type { Schemas } from './types';

export type ProductionLine = Schemas['ProductionLine'];
export type ProductionTotal = Schemas['ProductionTotal'];
export type ProductionWorksheet = Schemas['ProductionWorksheet'];

export interface ProductionFilter extends DateRange {
  providerId?: string;
  officeId?: string;
}

export const SUBTOTAL_GROUPINGS = ['payer', 'age'] as const;

export type SubtotalGrouping = (typeof SUBTOTAL_GROUPINGS)[number];

type LinePricing = Pick<
  ProductionLine,
  'payerName' | 'ageBand' | 'minutes' | 'rate' | 'unitCount' | 'isRaisedToMinimum'
>;

/** "Tue, Jan 12", "This month" or "Custom". Two dates do not fit beside the title on a phone. */
export function formatRangeName(range: DateRange, today: LocalDate): string {
  if (isSingleDay(range)) {
    return formatDateRange(range, today);
  }
  const preset = findRangePreset(range, today);
  return preset ? t(`production.dates.presets.${preset}`) : t('production.dates.custom');
}

/** "Dec 22, 2026 – Jan 20, 2027" */
export function formatFullRange({ firstDate, lastDate }: DateRange): string {
  return `${formatDate(firstDate, 'shortDate')} – ${formatDate(lastDate, 'shortDate')}`;
}

/** "Self-pay, under 13 · 75 min × $12.50" */
export function explainLine(line: LinePricing): string {
  const { minutes, rate, unitCount } = line;
  if (minutes === null) {
    return t('production.notCharted');
  }
  const group = `${line.payerName}, ${formatAgeBand(line.ageBand).toLowerCase()}`;
  if (rate === null || unitCount === null) {
    return joinDetails(group, t('common.minutes', { count: minutes }));
  }
  const charge = t(`production.charge.${rate.unit}`, {
    minutes,
    count: unitCount,
    rate: formatMoney(rate.amountCents),
  });
  return joinDetails(group, line.isRaisedToMinimum ? t('production.raised', { charge }) : charge);
}

export function listSubtotals(
  worksheet: ProductionWorksheet,
  grouping: SubtotalGrouping,
): (ProductionTotal & { id: string; label: string })[] {
  if (grouping === 'payer') {
    return worksheet.payerSubtotals.map(item => ({
      ...item,
      id: item.payerId,
      label: item.payerName,
    }));
  }
  return worksheet.ageBandSubtotals.map(item => {
    const label = formatAgeBand(item.ageBand);
    return { ...item, id: label, label };
  });
}

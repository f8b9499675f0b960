import {
  addDays,
  addMonths,
  formatDate,
  getMonthStart,
  isSameMonth,
  listWeekDates,
  type LocalDate,
} from './dates';

/** Both dates are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The server refuses a report of a longer range. */
export const MAX_RANGE_DAYS = 366;

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export function createDateRange(date: LocalDate, otherDate = date): DateRange {
  return date <= otherDate
    ? { firstDate: date, lastDate: otherDate }
    : { firstDate: otherDate, lastDate: date };
}

function createMonthsRange(firstDate: LocalDate, monthCount: number): DateRange {
  return { firstDate, lastDate: addDays(addMonths(firstDate, monthCount), -1) };
}

function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  const [weekStart = today] = listWeekDates(today);
  const monthStart = getMonthStart(today);
  const yearStart = `${getYear(today)}-01-01`;
  const ranges: Record<RangePreset, DateRange> = {
    today: createDateRange(today),
    yesterday: createDateRange(addDays(today, -1)),
    thisWeek: createDateRange(weekStart, addDays(weekStart, 6)),
    thisMonth: createMonthsRange(monthStart, 1),
    lastMonth: createMonthsRange(addMonths(monthStart, -1), 1),
    thisYear: createMonthsRange(yearStart, 12),
    lastYear: createMonthsRange(addMonths(yearStart, -12), 12),
  };
  return ranges[preset];
}

export function findRangePreset(range: DateRange, today: LocalDate): RangePreset | undefined {
  return RANGE_PRESETS.find(preset => {
    const { firstDate, lastDate } = getPresetRange(preset, today);
    return firstDate === range.firstDate && lastDate === range.lastDate;
  });
}

export function isSingleDay({ firstDate, lastDate }: DateRange): boolean {
  return firstDate === lastDate;
}

export function isRangeTooLong({ firstDate, lastDate }: DateRange): boolean {
  return lastDate >= addDays(firstDate, MAX_RANGE_DAYS);
}

/** "Tue, Jan 12", "Jan 3–9" or "Jan 3 – Feb 9". A year other than that of `today` is named. */
export function formatDateRange(range: DateRange, today: LocalDate): string {
  const { firstDate, lastDate } = range;
  if (getYear(firstDate) !== getYear(lastDate)) {
    return `${formatDate(firstDate, 'shortDate')} – ${formatDate(lastDate, 'shortDate')}`;
  }
  const isCurrentYear = getYear(lastDate) === getYear(today);
  if (isSingleDay(range)) {
    return formatDate(firstDate, isCurrentYear ? 'shortDay' : 'shortDate');
  }
  const firstText = formatDate(firstDate, 'monthAndDay');
  const text = isSameMonth(firstDate, lastDate)
    ? `${firstText}–${formatDate(lastDate, 'dayOfMonth')}`
    : `${firstText} – ${formatDate(lastDate, 'monthAndDay')}`;
  return isCurrentYear ? text : `${text}, ${getYear(lastDate)}`;
}

import moment from 'moment-timezone';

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

function formatCompactDate(date: LocalDate): string {
  return moment.utc(date).format('M/D/YY');
}

/** "Tue, Jan 12", "Jan 3–9", "Jan 3 – Feb 9", or "12/27/26–1/2/27" outside the year of `today`. */
export function formatDateRange(range: DateRange, today: LocalDate): string {
  const { firstDate, lastDate } = range;
  const isCurrentYear = [firstDate, lastDate].every(date => getYear(date) === getYear(today));
  if (isSingleDay(range)) {
    return formatDate(firstDate, isCurrentYear ? 'shortDay' : 'shortDate');
  }
  if (!isCurrentYear) {
    return `${formatCompactDate(firstDate)}–${formatCompactDate(lastDate)}`;
  }
  const firstText = formatDate(firstDate, 'monthAndDay');
  return isSameMonth(firstDate, lastDate)
    ? `${firstText}–${formatDate(lastDate, 'dayOfMonth')}`
    : `${firstText} – ${formatDate(lastDate, 'monthAndDay')}`;
}

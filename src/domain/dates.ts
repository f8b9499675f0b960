import moment from 'moment-timezone';

import { formatTime, type Instant } from './time';

/** A calendar date as YYYY-MM-DD. It has no time zone. */
export type LocalDate = string;

export const ISO_DATE = 'YYYY-MM-DD';

const DATE_FORMATS = {
  weekday: 'ddd',
  dayOfMonth: 'D',
  monthAndYear: 'MMMM YYYY',
  monthAndDay: 'MMM D',
  shortDay: 'ddd, MMM D',
  longDay: 'dddd, MMMM D',
  shortDate: 'MMM D, YYYY',
  longDate: 'MMMM D, YYYY',
  numeric: 'MM/DD/YYYY',
} as const;

export function formatDate(date: LocalDate, format: keyof typeof DATE_FORMATS): string {
  return moment.utc(date).format(DATE_FORMATS[format]);
}

export function getLocalDate(instant: Instant, timezone: string): LocalDate {
  return moment.tz(instant, timezone).format(ISO_DATE);
}

export function getDayStart(date: LocalDate, timezone: string): number {
  return moment.tz(date, timezone).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(ISO_DATE);
}

export function isSameMonth(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** Returns Sunday to Saturday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekdayIndex = moment.utc(date).day();
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - weekdayIndex));
}

/** Returns the whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: LocalDate): LocalDate[][] {
  const monthStart = moment.utc(date).startOf('month');
  const weekCount = Math.ceil((monthStart.day() + monthStart.daysInMonth()) / 7);
  return Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addDays(monthStart.format(ISO_DATE), index * 7)),
  );
}

export function getDeviceTimezone(): string {
  return moment.tz.guess();
}

/** Returns the device's date if any office shares it, and otherwise the first office's date. */
export function getPracticeToday(now: number, officeTimezones: string[]): LocalDate {
  const deviceDate = getLocalDate(now, getDeviceTimezone());
  const officeDates = officeTimezones.map(timezone => getLocalDate(now, timezone));
  return officeDates.includes(deviceDate) ? deviceDate : (officeDates[0] ?? deviceDate);
}

export function countWholeMonths(from: LocalDate, to: LocalDate): number {
  return moment.utc(to).diff(moment.utc(from), 'months');
}

export function getMonthStart(date: LocalDate): LocalDate {
  return moment.utc(date).startOf('month').format(ISO_DATE);
}

/** "Jan 12, 9:58 AM" */
export function formatDayAndTime(instant: Instant, timezone: string): string {
  return `${formatDate(getLocalDate(instant, timezone), 'monthAndDay')}, ${formatTime(instant, timezone)}`;
}

import moment from 'moment-timezone';

import { t } from '../translations';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 string from the API, or milliseconds since the epoch. */
export type Instant = string | number;

export function toMilliseconds(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function floorToMinute(instant: Instant): number {
  return Math.floor(toMilliseconds(instant) / MINUTE_MS) * MINUTE_MS;
}

export function countMinutes(start: Instant, end: Instant): number {
  return Math.floor((toMilliseconds(end) - toMilliseconds(start)) / MINUTE_MS);
}

/** "9:58 AM" */
export function formatTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('h:mm A');
}

/** "9:58" */
export function formatShortTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('h:mm');
}

export function formatMeridiem(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('A');
}

/** "8:06–9:21 AM", or "11:41 AM–12:26 PM" */
export function formatTimeRange(start: Instant, end: Instant, timezone: string): string {
  const isSameMeridiem = formatMeridiem(start, timezone) === formatMeridiem(end, timezone);
  const formatStart = isSameMeridiem ? formatShortTime : formatTime;
  return `${formatStart(start, timezone)}–${formatTime(end, timezone)}`;
}

/** "20 s ago", "2 min ago" or "3 h ago" */
export function formatTimeAgo(instant: Instant, now: number): string {
  const ageMs = Math.max(0, now - toMilliseconds(instant));
  if (ageMs < MINUTE_MS) {
    return t('common.secondsAgo', { count: Math.floor(ageMs / SECOND_MS) });
  }
  if (ageMs < HOUR_MS) {
    return t('common.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return t('common.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return t('common.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

export interface ClockTime {
  hour: number;
  minute: number;
}

export function getClockTime(instant: Instant, timezone: string): ClockTime {
  const localTime = moment.tz(instant, timezone);
  return { hour: localTime.hour(), minute: localTime.minute() };
}

/** Returns the first instant at or after `windowStart` at which clocks in `timezone` show `clockTime`. */
export function resolveClockTime(
  clockTime: ClockTime,
  windowStart: number,
  timezone: string,
): number {
  const sameDay = moment.tz(windowStart, timezone).set({ ...clockTime, second: 0, millisecond: 0 });
  const isBeforeWindow = sameDay.valueOf() < floorToMinute(windowStart);
  return (isBeforeWindow ? sameDay.add(1, 'day') : sameDay).valueOf();
}

/** Moves by calendar days, keeping the clock time across a daylight-saving change. */
export function addLocalDays(instant: Instant, dayCount: number, timezone: string): number {
  return moment.tz(instant, timezone).add(dayCount, 'days').valueOf();
}

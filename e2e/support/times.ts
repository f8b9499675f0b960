import moment from 'moment-timezone';

const MORNING_HOUR = 10;

function findMorningTimezone(): string {
  const names = [
    ...moment.tz.zonesForCountry('US'),
    ...Intl.supportedValuesOf('timeZone').reverse(),
  ];
  return names.find(name => moment.tz(name).hour() === MORNING_HOUR) ?? 'UTC';
}

/** A zone where it is mid-morning, so that no run crosses midnight. Workers inherit it from the runner. */
export const MORNING_TIMEZONE = (process.env.E2E_TIMEZONE ??= findMorningTimezone());

/** Returns the start of the current minute plus `minuteCount`, as the API takes it. */
export function getTimeFromNow(minuteCount: number): string {
  return moment().startOf('minute').add(minuteCount, 'minutes').toISOString();
}

/** Returns the label of the grid column that contains `instant`, such as "10:05". */
export function getColumnLabel(instant: string): string {
  const time = moment.tz(instant, MORNING_TIMEZONE);
  return time.subtract(time.minute() % 5, 'minutes').format('h:mm');
}

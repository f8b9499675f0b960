import moment from 'moment-timezone';

import { t } from '../translations';

import { normalizeText } from './text';

const COMMON_TIMEZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
] as const;

const MAX_RESULT_COUNT = 20;

function isCommonTimezone(timezone: string): timezone is (typeof COMMON_TIMEZONES)[number] {
  return COMMON_TIMEZONES.some(commonTimezone => commonTimezone === timezone);
}

/** "Central Time" in "Chicago, Houston, Minneapolis", or "Berlin" in "Europe". */
export function describeTimezone(timezone: string): { name: string; region: string } {
  if (isCommonTimezone(timezone)) {
    return {
      name: t(`settings.timezones.${timezone}.name`),
      region: t(`settings.timezones.${timezone}.region`),
    };
  }
  const segments = timezone.replace(/_/g, ' ').split('/');
  return { name: segments.pop() ?? timezone, region: segments.reverse().join(', ') };
}

function getSearchableText(timezone: string): string {
  const { name, region } = describeTimezone(timezone);
  const keywords = isCommonTimezone(timezone) ? t(`settings.timezones.${timezone}.keywords`) : '';
  return normalizeText(`${name} ${region} ${keywords} ${timezone}`);
}

/** With no `searchText`, returns `suggestedTimezones` and the common ones. */
export function searchTimezones(searchText: string, suggestedTimezones: string[] = []): string[] {
  const words = normalizeText(searchText).split(/[ ,]/).filter(Boolean);
  const shortList = [
    ...new Set(suggestedTimezones.filter(timezone => !isCommonTimezone(timezone))),
    ...COMMON_TIMEZONES,
  ];
  if (words.length === 0) {
    return shortList;
  }
  // Unlike `moment.tz.names()`, the countries' lists leave out obsolete aliases.
  const worldTimezones = moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code));
  return [...new Set([...shortList, ...worldTimezones])]
    .filter(timezone => words.every(word => getSearchableText(timezone).includes(word)))
    .slice(0, MAX_RESULT_COUNT);
}

import moment from 'moment-timezone';

import { ISO_DATE, type LocalDate } from './dates';

const MIN_YEAR = 1900;
const FORMATS = [
  'M D YYYY',
  'YYYY M D',
  'MMDDYYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
];

type DateOfBirthError = 'unrecognized' | 'shortYear' | 'impossible' | 'future' | 'tooEarly';

type DateOfBirthResult =
  { date: LocalDate; error?: undefined } | { date?: undefined; error: DateOfBirthError };

/** Reads a month-first, year-first or spelled-out date, with any separators. */
export function parseDateOfBirth(text: string, today: LocalDate): DateOfBirthResult {
  const normalizedText = normalizeDateText(text);
  const parsedDate = moment.utc(normalizedText, FORMATS, true);
  if (!parsedDate.isValid()) {
    return { error: classifyInvalidText(normalizedText) };
  }
  if (parsedDate.year() < MIN_YEAR) {
    return { error: 'tooEarly' };
  }
  const date = parsedDate.format(ISO_DATE);
  return date > today ? { error: 'future' } : { date };
}

/** Separates the parts with single spaces and removes their leading zeros, which strict parsing rejects. */
function normalizeDateText(text: string): string {
  return text
    .replace(/[\s/.,–-]+/g, ' ')
    .trim()
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/\b0(\d)\b/g, '$1');
}

function classifyInvalidText(normalizedText: string): DateOfBirthError {
  if (/^\w+ \d\d? \d\d?$/.test(normalizedText) && !/^\d{4}/.test(normalizedText)) {
    return 'shortYear';
  }
  return /^(\d{8}|\w+ \w+ \d+)$/.test(normalizedText) ? 'impossible' : 'unrecognized';
}

import { t } from '../../translations';
import type { en } from '../../translations/en';
import { formatDayAndTime } from '../dates';
import { formatNumber } from '../numbers';
import { formatWeight } from '../weight';

import { formatVitalValue } from './cells';
import type { ChartFields, VitalKind } from './types';

export interface DescriptionContext {
  timezone: string;
  getStaffNames: (...userIds: string[]) => string;
}

type FieldValues = { [Name in keyof ChartFields]-?: NonNullable<ChartFields[Name]> };
type Formatters = {
  [Name in keyof FieldValues]?: (
    value: FieldValues[Name],
    context: DescriptionContext,
  ) => string | null;
};

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];

const formatClass = (value: number) => ROMAN_NUMERALS[value - 1] ?? String(value);
const formatTeam = (userIds: string[], { getStaffNames }: DescriptionContext) =>
  getStaffNames(...userIds);
const formatInstant = (instant: string, { timezone }: DescriptionContext) =>
  formatDayAndTime(instant, timezone);
const formatAnswer = (isYes: boolean | null | undefined) => t(isYes ? 'common.yes' : 'common.no');

function formatItems<Key extends string, Value>(
  items: Partial<Record<Key, Value>>,
  formatItem: (key: Key, value: Value | undefined) => string,
): string {
  return (Object.keys(items) as Key[]).map(key => formatItem(key, items[key])).join(', ');
}

function formatVitals(values: Partial<Record<VitalKind, number | null>>): string {
  return formatItems(values, (kind, value) => {
    const text =
      typeof value === 'number' ? formatVitalValue(kind, value) : t('chart.history.cleared');
    return `${t(`vitals.names.${kind}`)} ${text}`;
  });
}

type ChecklistItem = keyof typeof en.preop.checklist.items;
type DischargeCriterion = keyof typeof en.postop.criteria;

function formatChecklist(answers: FieldValues['checklist']): string {
  return formatItems(answers, (item, answer) => {
    const text =
      answer && !answer.isDone && answer.omissionReason
        ? t('preop.checklist.omitted', { reason: answer.omissionReason })
        : formatAnswer(answer?.isDone);
    return `${t(`preop.checklist.items.${item as ChecklistItem}`)} (${text})`;
  });
}

/** A field with no formatter is a text, a plain number or a yes-or-no answer. */
const FORMATTERS: Formatters = {
  providerIds: formatTeam,
  anesAssistantIds: formatTeam,
  anesStart: formatInstant,
  anesEnd: formatInstant,
  proposedAnesEnd: formatInstant,
  lastSolidsAt: formatInstant,
  lastLiquidsAt: formatInstant,
  dischargedAt: formatInstant,
  asaClass: formatClass,
  mallampatiClass: formatClass,
  baseline: formatVitals,
  recoveryVitals: formatVitals,
  checklist: formatChecklist,
  weightKg: formatWeight,
  heightCm: height => t('send.history.heightCm', { height: formatNumber(height, 1) }),
  anesthesiaType: type => t(`chart.anesthesiaTypes.${type}`),
  lastMealType: type => t(`preop.fasting.meals.${type}`),
  ecgRhythm: rhythm => t(`chart.ecgRhythms.${rhythm}`),
  template: template => template.name,
  allergies: allergies =>
    allergies
      .map(({ substance, reaction }) => (reaction ? `${substance} (${reaction})` : substance))
      .join(', ') || t('preop.allergies.noneKnown'),
  dischargeCriteria: criteria =>
    formatItems(
      criteria,
      (name, isMet) =>
        `${t(`postop.criteria.${name as DischargeCriterion}`)} (${formatAnswer(isMet)})`,
    ),
};

function formatFieldValue<Name extends keyof FieldValues>(
  name: Name,
  value: FieldValues[Name] | null | undefined,
  context: DescriptionContext,
): string | null {
  if (value === null || value === undefined) {
    return null;
  }
  const formatValue: Formatters[Name] = FORMATTERS[name];
  if (formatValue) {
    return formatValue(value, context);
  }
  return typeof value === 'boolean' ? formatAnswer(value) : String(value);
}

/** Returns one "Label: value" line for each field. */
export function describeFields(fields: ChartFields, context: DescriptionContext): string {
  return (Object.keys(fields) as (keyof ChartFields)[])
    .filter(name => name !== 'stage')
    .map(name => {
      const text = formatFieldValue(name, fields[name], context) || t('chart.history.cleared');
      return `${t(`chart.fields.${name}`)}: ${text}`;
    })
    .join('\n');
}

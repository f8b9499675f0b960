import Joi from 'joi';

import { t } from '../../translations';
import { parseCellInput } from '../chart/cellInput';
import { VITAL_KINDS } from '../chart/cells';
import type { VitalKind } from '../chart/types';
import { createRequiredTextSchema, createRuleSchema } from '../validation';

import { parseAmount, toFieldText } from './amounts';
import type { Template, TemplateDose } from './types';

export const MAX_TEMPLATE_DOSE_COUNT = 30;
export const TEMPLATE_VITAL_FIELDS = ['low', 'high', 'defaultValue'] as const;

type VitalField = (typeof TEMPLATE_VITAL_FIELDS)[number];

interface VitalError {
  message: string;
  fields: VitalField[];
}

export type VitalTexts = Record<VitalField, string>;
export type TemplateContent = Omit<Template, 'id' | 'version'>;
export type TemplateFormValues = Pick<Template, 'name' | 'ownerId' | 'doses'> &
  Record<VitalKind, VitalTexts>;

function mapVitalKinds<Value>(getValue: (kind: VitalKind) => Value): Record<VitalKind, Value> {
  const entries = VITAL_KINDS.map(kind => [kind, getValue(kind)]);
  return Object.fromEntries(entries);
}

export function sortDoses(doses: readonly TemplateDose[]): TemplateDose[] {
  return [...doses].sort((first, second) => first.offsetMin - second.offsetMin);
}

export function createTemplateFormValues(content: Partial<TemplateContent>): TemplateFormValues {
  const { name = '', ownerId = '', doses = [], targets, defaultValues } = content;
  return {
    name,
    ownerId,
    doses,
    ...mapVitalKinds(kind => ({
      low: toFieldText(targets?.[kind]?.low),
      high: toFieldText(targets?.[kind]?.high),
      defaultValue: toFieldText(defaultValues?.[kind]),
    })),
  };
}

export function buildTemplateContent({
  name,
  ownerId,
  doses,
  ...vitals
}: TemplateFormValues): TemplateContent {
  const content: TemplateContent = { name, ownerId, doses, targets: {}, defaultValues: {} };
  for (const kind of VITAL_KINDS) {
    const low = parseAmount(vitals[kind].low);
    const high = parseAmount(vitals[kind].high);
    const defaultValue = parseAmount(vitals[kind].defaultValue);
    if (low !== null || high !== null) {
      content.targets[kind] = { low, high };
    }
    if (defaultValue !== null) {
      content.defaultValues[kind] = defaultValue;
    }
  }
  return content;
}

export function findVitalError(kind: VitalKind, texts: VitalTexts): VitalError | null {
  for (const field of TEMPLATE_VITAL_FIELDS.filter(name => texts[name].trim() !== '')) {
    const text = texts[field];
    const message =
      parseAmount(text) === null ? t('vitals.needsNumber') : parseCellInput(kind, text).error;
    if (message !== undefined) {
      return { message, fields: [field] };
    }
  }
  const isInverted = (parseAmount(texts.low) ?? 0) > (parseAmount(texts.high) ?? Infinity);
  return isInverted ? { message: t('templates.invertedTarget'), fields: ['low', 'high'] } : null;
}

export function createTemplateFormSchema(): Joi.ObjectSchema {
  return Joi.object({
    name: createRequiredTextSchema(t('templates.nameRequired')),
    ownerId: createRequiredTextSchema(t('templates.ownerRequired')),
    ...mapVitalKinds(kind =>
      createRuleSchema((texts: VitalTexts) => findVitalError(kind, texts)?.message ?? null),
    ),
  });
}

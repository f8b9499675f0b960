import Joi from 'joi';

import { t } from '../../translations';

import type { VitalKind } from './types';

const PLAUSIBLE_RANGES: Record<VitalKind, { min: number; max: number }> = {
  hr: { min: 0, max: 350 },
  sbp: { min: 0, max: 350 },
  dbp: { min: 0, max: 300 },
  spo2: { min: 0, max: 100 },
  etco2: { min: 0, max: 150 },
  rr: { min: 0, max: 150 },
  temp: { min: 30, max: 43 },
};

const FLAGS_BY_TEXT = new Map<string, 'plus' | 'sv'>([
  ['+', 'plus'],
  ['SV', 'sv'],
]);

interface CellContent {
  value?: number;
  flag?: 'plus' | 'sv';
}

type CellInputResult = { content: CellContent; error?: never } | { content?: never; error: string };

export function canHoldFlag(kind: VitalKind): boolean {
  return kind === 'etco2' || kind === 'rr';
}

export function parseCellInput(kind: VitalKind, text: string): CellInputResult {
  const normalizedText = text.trim().toUpperCase();
  const flag = FLAGS_BY_TEXT.get(normalizedText);
  if (flag && canHoldFlag(kind)) {
    return { content: { flag } };
  }

  const { min, max } = PLAUSIBLE_RANGES[kind];
  const { value, error } = Joi.number()
    .min(min)
    .max(max)
    .validate(normalizedText.replace(',', '.'));
  if (!error) {
    return { content: { value } };
  }
  if (error.details[0]?.type === 'number.base') {
    return { error: t(canHoldFlag(kind) ? 'vitals.needsNumberOrFlag' : 'vitals.needsNumber') };
  }
  const labels = { name: t(`vitals.names.${kind}`), unit: t(`vitals.units.${kind}`) };
  return { error: t('vitals.outOfRange', { ...labels, min, max }) };
}

export type KindContent = CellContent & { kind: VitalKind };

/** Parses every kind of a row, so a blood pressure needs both of its numbers. */
export function parseRowInput(
  kinds: readonly VitalKind[],
  texts: Partial<Record<VitalKind, string>>,
): { values?: KindContent[]; error?: string } {
  const values: KindContent[] = [];
  for (const kind of kinds) {
    const text = texts[kind]?.trim();
    if (!text) {
      return { error: t('vitals.missing', { name: t(`vitals.names.${kind}`) }) };
    }
    const { content, error } = parseCellInput(kind, text);
    if (error !== undefined) {
      return { error };
    }
    values.push({ kind, ...content });
  }
  const [systolic, diastolic] = values;
  const isInverted =
    systolic?.value !== undefined &&
    diastolic?.value !== undefined &&
    diastolic.value > systolic.value;
  return isInverted ? { error: t('vitals.invertedPressure') } : { values };
}

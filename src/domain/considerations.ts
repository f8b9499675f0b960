import Joi from 'joi';

import { t } from '../translations';

import { formatDate } from './dates';
import type { Schemas } from './types';
import { createRequiredTextSchema } from './validation';

export type Considerations = Schemas['ConsiderationsResponse'];
export type ConsiderationBullet = Schemas['ConsiderationBullet'];
export type ConsiderationMedication = Schemas['ConsiderationMedication'];
export type MedicationAction = Schemas['MedicationEdit']['action'];
export type SectionKey = ConsiderationBullet['section'];

export const MEDICATION_ACTIONS: MedicationAction[] = ['continue', 'hold', 'stop', 'adjust'];
export const SECTION_KEYS: SectionKey[] = ['allergies', 'airway', 'anesthesia', 'medical', 'notes'];

export const bulletSchema = Joi.object({
  text: createRequiredTextSchema(t('considerations.note.required')),
});

export const medicationSchema = Joi.object({
  name: createRequiredTextSchema(t('considerations.medication.nameRequired')),
  action: createRequiredTextSchema(t('considerations.medication.actionRequired')),
});

/** Lists what must be seen without opening the considerations. */
export function listAlerts({ sections, meds }: Considerations): string[] {
  const criticalTexts = sections
    // Allergies already head the drawer and every chart stage.
    .filter(section => section.key !== 'allergies')
    .flatMap(section => section.bullets)
    .filter(bullet => bullet.isCritical)
    .map(bullet => bullet.text);
  const holdTexts = meds
    .filter(medication => medication.holdWarning === 'takenInHoldPeriod')
    .map(({ name }) => t('considerations.holdAlert', { name }));
  return [...new Set([...criticalTexts, ...holdTexts])];
}

export function formatIntakeSummary({ intakeId, meds }: Considerations): string {
  return intakeId === null
    ? t('considerations.noIntake')
    : t('considerations.medicationCount', { count: meds.length });
}

export function formatLastDose({ lastTakenOn }: ConsiderationMedication): string | null {
  return (
    lastTakenOn && t('considerations.lastTaken', { date: formatDate(lastTakenOn, 'shortDate') })
  );
}

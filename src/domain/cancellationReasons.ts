import { t } from '../translations';

const REASON_KEYS = {
  appointment: ['illness', 'fasting', 'noShow', 'rescheduled', 'medicalConcern', 'dentist'],
  dayOfSurgery: [
    'fasting',
    'illness',
    'noShow',
    'medicalConcern',
    'declined',
    'dentist',
    'outOfTime',
  ],
} as const;

export function listCancellationReasons(kind: keyof typeof REASON_KEYS): string[] {
  return REASON_KEYS[kind].map(key => t(`cases.cancellation.reasons.${key}`));
}

import type { Patient, ScheduledCase } from '../../domain/types';

export function IntakeCard(_props: {
  patient: Patient;
  scheduledCase?: ScheduledCase;
  isOutlined?: boolean;
}) {
  return null;
}

import type { ScheduledCase } from '../../domain/types';

export function IntakePill(_props: { scheduledCase: ScheduledCase }) {
  return null;
}

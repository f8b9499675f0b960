import type { ScheduledCase } from '../../domain/types';

export function ConsiderationsCard(_props: { scheduledCase: ScheduledCase }) {
  return null;
}

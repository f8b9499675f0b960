import type { ScheduledCase } from '../../domain/types';

export function ConsiderationsLink(_props: { scheduledCase: ScheduledCase }) {
  return null;
}

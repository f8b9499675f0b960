import type { ScheduledCase } from '../../domain/types';

export function BillingPill(_props: { scheduledCase: ScheduledCase }) {
  return null;
}

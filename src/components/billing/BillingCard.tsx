import type { ScheduledCase } from '../../domain/types';

export function BillingCard(_props: { scheduledCase: ScheduledCase; isOutlined?: boolean }) {
  return null;
}

import type { Billing } from '../../domain/billing/types';
import type { ScheduledCase } from '../../domain/types';
import type { PaymentActivity } from '../../hooks/useBilling';

/** What every part of the Billing screen receives. */
export interface BillingView {
  scheduledCase: ScheduledCase;
  billing: Billing;
  activity: PaymentActivity;
}

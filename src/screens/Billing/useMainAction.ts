import { getBalanceDue } from '../../domain/billing/status';
import { useCurrentUser } from '../../hooks/useCurrentUser';

import type { BillingView } from './billingView';

/** Office staff and admins handle only deposits. */
export function useCanBillOverage(): boolean {
  return useCurrentUser().role === 'provider';
}

/** Returns the debt that the footer offers to collect. An unconfirmed payment withdraws every offer. */
export function useMainAction({ billing, activity }: BillingView): 'overage' | 'deposit' | null {
  const canBillOverage = useCanBillOverage();
  if (activity === 'unconfirmed') {
    return null;
  }
  if (canBillOverage && getBalanceDue(billing) > 0) {
    return 'overage';
  }
  return billing.depositDueCents > 0 ? 'deposit' : null;
}

import type { ScheduledCase } from '../../domain/types';
import { useBillingTotals } from '../../hooks/useBilling';
import { usePermission } from '../../hooks/useCurrentUser';

import { BillingStatusPill } from './BillingStatusPill';

interface BillingPillProps {
  scheduledCase: ScheduledCase;
  isPaidDepositHidden?: boolean;
}

/** Renders nothing for assistants, who see no money. */
export function BillingPill(props: BillingPillProps) {
  return usePermission('managePractice') ? <DayTotalsPill {...props} /> : null;
}

function DayTotalsPill(props: BillingPillProps) {
  const totals = useBillingTotals(props.scheduledCase);
  return totals ? <BillingStatusPill {...props} totals={totals} /> : null;
}

import type { ScheduledCase } from '../../domain/types';
import { useBillingTotals } from '../../hooks/useBilling';
import { usePermission } from '../../hooks/useCurrentUser';

import { BillingStatusPill } from './BillingStatusPill';

interface BillingPillProps {
  scheduledCase: ScheduledCase;
}

/** Renders nothing for assistants, who see no money. */
export function BillingPill(props: BillingPillProps) {
  return usePermission('managePractice') ? <DayTotalsPill {...props} /> : null;
}

function DayTotalsPill({ scheduledCase }: BillingPillProps) {
  const totals = useBillingTotals(scheduledCase);
  return totals ? <BillingStatusPill scheduledCase={scheduledCase} totals={totals} /> : null;
}

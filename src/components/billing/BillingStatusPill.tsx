import { useTranslation } from 'react-i18next';

import { type BillingStatus, getBalanceDue, getBillingStatus } from '../../domain/billing/status';
import type { BillingTotals } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';
import type { ScheduledCase } from '../../domain/types';
import { usePaymentActivity } from '../../hooks/useBilling';
import type { Tone } from '../../styles/colors';
import { Pill } from '../common/Pill';

const TONES: Record<BillingStatus, Tone> = {
  unconfirmed: 'warning',
  depositDue: 'warning',
  overageDue: 'warning',
  feeDue: 'warning',
  rateMissing: 'warning',
  invoiced: 'info',
  credit: 'info',
  depositPaid: 'success',
  paid: 'success',
};

interface BillingStatusPillProps {
  scheduledCase: ScheduledCase;
  totals: BillingTotals;
  isPaidDepositHidden?: boolean;
}

export function BillingStatusPill({
  scheduledCase,
  totals,
  isPaidDepositHidden,
}: BillingStatusPillProps) {
  const { t } = useTranslation();
  const isUnconfirmed = usePaymentActivity(scheduledCase.id, totals) === 'unconfirmed';
  const status = isUnconfirmed ? 'unconfirmed' : getBillingStatus(totals, scheduledCase);
  if (status === null || (status === 'depositPaid' && isPaidDepositHidden)) {
    return null;
  }
  const amount = formatMoney(Math.max(0, totals.depositDueCents) + getBalanceDue(totals));
  return (
    <Pill
      tone={TONES[status]}
      label={t(`billing.statuses.${status}`, { amount, minutes: totals.overageMinutes })}
    />
  );
}

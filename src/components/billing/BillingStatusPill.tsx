import { useTranslation } from 'react-i18next';

import { type BillingStatus, getBalanceDue, getBillingStatus } from '../../domain/billing/status';
import type { BillingTotals } from '../../domain/billing/types';
import { formatMoney } from '../../domain/money';
import { usePaymentActivity } from '../../hooks/useBilling';
import type { Tone } from '../../styles/colors';
import { Pill } from '../common/Pill';

const TONES: Record<BillingStatus, Tone> = {
  unconfirmed: 'warning',
  depositDue: 'warning',
  overageDue: 'warning',
  invoiced: 'info',
  credit: 'info',
  depositPaid: 'neutral',
  paid: 'success',
};

export function BillingStatusPill({
  appointmentId,
  totals,
}: {
  appointmentId: string;
  totals: BillingTotals;
}) {
  const { t } = useTranslation();
  const isUnconfirmed = usePaymentActivity(appointmentId, totals) === 'unconfirmed';
  const status = isUnconfirmed ? 'unconfirmed' : getBillingStatus(totals);
  if (status === null) {
    return null;
  }
  const amount = formatMoney(totals.depositDueCents + getBalanceDue(totals));
  return (
    <Pill
      tone={TONES[status]}
      label={t(`billing.statuses.${status}`, { amount, minutes: totals.overageMinutes })}
    />
  );
}

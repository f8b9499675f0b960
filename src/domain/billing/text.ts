import { t } from '../../translations';
import { formatDate, getLocalDate } from '../dates';
import { formatMoney } from '../money';
import { joinDetails } from '../text';
import { formatTime } from '../time';

import { getPaymentStatus, hasCoveredTime } from './status';
import type { Billing, DepositCoverage, Invoice, Payment } from './types';

/** "Visa 4242" */
export function formatCard({
  cardBrand,
  cardLast4,
}: Pick<Payment, 'cardBrand' | 'cardLast4'>): string {
  return [cardBrand ?? t('billing.card'), cardLast4].filter(Boolean).join(' ');
}

function formatPaymentMethod(payment: Payment): string {
  return payment.cardLast4 ? formatCard(payment) : t(`billing.methods.${payment.method}`);
}

export function getOverageTitle(coverage: DepositCoverage): string {
  return t(hasCoveredTime(coverage) ? 'billing.kinds.overage' : 'billing.overage.wholeFee');
}

/** "Overage · Visa 4242" */
export function formatPaymentTitle(payment: Payment, coverage: DepositCoverage): string {
  const chargeKind = payment.kind === 'overage' && !hasCoveredTime(coverage) ? 'fee' : payment.kind;
  const kind = payment.refundedPaymentId ? 'refund' : chargeKind;
  return joinDetails(t(`billing.kinds.${kind}`), formatPaymentMethod(payment));
}

/** "Checking · today 9:24 AM", or "Paid · Jan 5" */
export function formatPaymentSummary(payment: Payment, timezone: string, now: number): string {
  const instant = payment.settledAt ?? payment.createdAt;
  const date = getLocalDate(instant, timezone);
  return joinDetails(
    t(`billing.paymentStatuses.${getPaymentStatus(payment)}`),
    date === getLocalDate(now, timezone)
      ? t('billing.todayAt', { time: formatTime(instant, timezone) })
      : formatDate(date, 'monthAndDay'),
  );
}

/** "15 min × $12.50", or "2 units of 15 min × $200.00" */
export function formatOverageArithmetic({ rate, overageUnitCount }: Billing): string {
  if (rate === null || overageUnitCount === null) {
    return '';
  }
  return t(`billing.overage.arithmetic.${rate.unit}`, {
    count: overageUnitCount,
    rate: formatMoney(rate.amountCents),
  });
}

/** Returns the overage's arithmetic, or the reason that there is none. */
export function describeOverage(billing: Billing): string {
  if (billing.overageStatus === 'notEnded' && !hasCoveredTime(billing)) {
    return t('billing.overage.feeNotEnded');
  }
  return billing.overageStatus === 'billable'
    ? formatOverageArithmetic(billing)
    : t(`billing.overage.reasons.${billing.overageStatus}`, { payer: billing.payerName });
}

export function formatOverageAmount({ overageCents }: Billing): string {
  return overageCents === null ? t('rates.missing') : formatMoney(overageCents);
}

/** Describes the newest email of an invoice or a payment link. */
export function describeEmail({ emails }: Billing, subjectId: string): string | undefined {
  const email = emails.find(item => item.subjectId === subjectId);
  return email && t(`billing.email.states.${email.state}`, { recipient: email.recipient });
}

export function describeInvoice(billing: Billing, { id, state }: Invoice): string {
  return joinDetails(
    t(`billing.invoice.states.${state}`),
    state === 'open' && (describeEmail(billing, id) ?? t('billing.email.none')),
  );
}

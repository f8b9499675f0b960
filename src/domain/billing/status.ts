import { toMilliseconds } from '../time';

import type { Billing, BillingTotals, DepositCoverage, Payment, PaymentAttempt } from './types';

export type BillingStatus =
  | 'unconfirmed'
  | 'depositDue'
  | 'overageDue'
  | 'feeDue'
  | 'rateMissing'
  | 'invoiced'
  | 'credit'
  | 'depositPaid'
  | 'paid';

export type PaymentStatus =
  'checking' | 'waiting' | 'paid' | 'refunded' | NonNullable<Payment['failure']>;

/** Otherwise the overage is the fee of the whole case, and no text calls it extra time. */
export function hasCoveredTime({ depositCoversMin }: DepositCoverage): boolean {
  return depositCoversMin > 0;
}

/** Returns the most urgent fact about a case's money, or null if there is none. */
export function getBillingStatus(
  totals: BillingTotals,
  coverage: DepositCoverage,
): BillingStatus | null {
  if (totals.hasUnconfirmedPayment) {
    return 'unconfirmed';
  }
  if (totals.depositDueCents > 0) {
    return 'depositDue';
  }
  if (totals.overageStatus === 'rateMissing') {
    return hasCoveredTime(coverage) ? 'overageDue' : 'rateMissing';
  }
  if (getBalanceDue(totals) > 0) {
    return hasCoveredTime(coverage) ? 'overageDue' : 'feeDue';
  }
  if (totals.invoicedCents > 0) {
    return 'invoiced';
  }
  if (totals.depositDueCents < 0 || (totals.balanceCents ?? 0) < 0) {
    return 'credit';
  }
  if (totals.overagePaidCents > 0) {
    return 'paid';
  }
  if (totals.depositPaidCents > 0) {
    return totals.overageStatus === 'covered' ? 'paid' : 'depositPaid';
  }
  return null;
}

/** Returns the overage that can be billed now. */
export function getBalanceDue({ balanceCents }: BillingTotals): number {
  return Math.max(0, balanceCents ?? 0);
}

export function getPaymentStatus({
  state,
  method,
  failure,
  refundedPaymentId,
}: Payment): PaymentStatus {
  if (state === 'succeeded') {
    return refundedPaymentId ? 'refunded' : 'paid';
  }
  return failure ?? (method === 'link' && !refundedPaymentId ? 'waiting' : 'checking');
}

/** A request is lost only if a read from after its expiry has no record of it. */
export function getAttemptOutcome(
  attempt: PaymentAttempt,
  billing: Billing,
): 'recorded' | 'lost' | 'unknown' {
  if ([...billing.payments, ...billing.invoices].some(({ id }) => id === attempt.idempotencyKey)) {
    return 'recorded';
  }
  return toMilliseconds(billing.readAt) > toMilliseconds(attempt.expiresAt) ? 'lost' : 'unknown';
}

export function findDepositLink({ payments }: Billing): Payment | undefined {
  return payments.find(({ kind, linkUrl }) => kind === 'deposit' && linkUrl !== null);
}

/** Returns the last attempt on the overage if it failed and the balance is still due. */
export function findFailedCharge(billing: Billing): Payment | undefined {
  const payment = billing.payments.find(({ kind }) => kind !== 'deposit');
  const isFailedCharge =
    payment?.kind === 'overage' && payment.failure && !payment.refundedPaymentId;
  return isFailedCharge && getBalanceDue(billing) > 0 ? payment : undefined;
}

/** Returns what was paid beyond the deposit, or beyond the overage. Open invoices are not money paid. */
export function getCredit(totals: BillingTotals, kind: Payment['kind']): number {
  const dueCents =
    kind === 'deposit' ? totals.depositDueCents : (totals.balanceCents ?? 0) + totals.invoicedCents;
  return Math.max(0, -dueCents);
}

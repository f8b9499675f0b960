import type { Schemas } from '../types';

export type Billing = Schemas['BillingResponse'];
export type BillingTotals = Schemas['BillingTotals'];
export type DepositCoverage = Pick<Billing, 'depositCoversMin'>;
export type Payment = Schemas['PaymentResponse'];
export type Invoice = Schemas['InvoiceResponse'];
export type RecordedMethod = Schemas['InvoicePaymentRequest']['method'];

/** What a payment pays. */
export type Debt = { kind: 'deposit' | 'overage' } | { kind: 'invoice'; invoiceId: string };

/** Identifies one request that moves money. The server refuses it after `expiresAt`. */
export interface PaymentAttempt {
  idempotencyKey: string;
  expiresAt: string;
}

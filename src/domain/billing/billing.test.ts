import { buildTime } from '../../../test/fixtures';
import { buildBilling, buildPayment } from '../../../test/fixtures/billing';

import { findAmountError } from './amountForm';
import { getAttemptOutcome, getBillingStatus, getCredit, getPaymentStatus } from './status';
import { formatOverageArithmetic, formatPaymentTitle } from './text';

test.each([
  [{}, 'overageDue'],
  [{ overageStatus: 'rateMissing', balanceCents: null }, 'overageDue'],
  [{ depositDueCents: 100 }, 'depositDue'],
  [{ depositDueCents: 100, hasUnconfirmedPayment: true }, 'unconfirmed'],
  [{ balanceCents: 0, invoicedCents: 100 }, 'invoiced'],
  [{ balanceCents: -100, overagePaidCents: 200 }, 'credit'],
  [{ balanceCents: 0, overagePaidCents: 100 }, 'paid'],
  [{ balanceCents: 0, overageStatus: 'notEnded' }, 'depositPaid'],
  [{ balanceCents: 0, depositPaidCents: 0 }, null],
])('totals with %j have status %s', (fields, expected) => {
  expect(getBillingStatus(buildBilling(fields), { depositCoversMin: 60 })).toBe(expected);
});

test.each([
  [{}, 'feeDue'],
  [{ overageStatus: 'rateMissing', balanceCents: null }, 'rateMissing'],
])('with no deposit, totals with %j have status %s', (fields, expected) => {
  expect(getBillingStatus(buildBilling(fields), { depositCoversMin: 0 })).toBe(expected);
});

test('with no deposit, a payment is not called an overage', () => {
  expect(formatPaymentTitle(buildPayment(), { depositCoversMin: 0 })).toBe('Fee · Visa 4242');
});

test.each([
  ['10:00', [], 'unknown'],
  ['10:02', [], 'lost'],
  ['10:02', [buildPayment()], 'recorded'],
])(
  'an attempt that expires at 10:01 is judged by a read at %s (case %#)',
  (time, payments, expected) => {
    const attempt = { idempotencyKey: 'payment-1', expiresAt: buildTime('10:01') };

    expect(getAttemptOutcome(attempt, buildBilling({ readAt: buildTime(time), payments }))).toBe(
      expected,
    );
  },
);

test('a pending refund of a link payment is being checked, not waiting for a payer', () => {
  const refund = buildPayment({ method: 'link', state: 'pending', refundedPaymentId: 'payment-0' });

  expect(getPaymentStatus(refund)).toBe('checking');
});

test('an open invoice that is too high is not a credit to refund', () => {
  expect(getCredit(buildBilling({ balanceCents: -6250, invoicedCents: 18_750 }), 'overage')).toBe(
    0,
  );
});

test('a quarter-hour rate is explained in units', () => {
  const billing = buildBilling({
    rate: { amountCents: 20_000, unit: 'quarterHour' },
    overageUnitCount: 2,
  });

  expect(formatOverageArithmetic(billing)).toBe('2 units of 15 min × $200.00');
});

test.each([
  [' $750 ', null],
  ['750.01', 'Enter $750.00 or less.'],
  ['0', 'Enter an amount above zero, like 187.50.'],
  ['12,50', 'Enter an amount above zero, like 187.50.'],
])('the amount "%s" of $750 due has the error %s', (text, expected) => {
  expect(findAmountError(text, 75_000)).toBe(expected);
});

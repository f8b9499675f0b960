import { queryOptions } from '@tanstack/react-query';

import type { Debt } from '../../domain/billing/types';
import type { LocalDate } from '../../domain/dates';
import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';
import type { DownloadSource } from './downloads';
import { SCHEDULE_KEY } from './schedule';

const NO_RETRY = { isRetryDisabled: true };

export const GATEWAY_SETTINGS_KEY = ['gatewaySettings'] as const;

/** Under `SCHEDULE_KEY`, so it refreshes when an appointment changes or a chart's times sync. */
export function getBillingQuery(appointmentId: string) {
  const path = { appointment_id: appointmentId };
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'billing', appointmentId],
    queryFn: () =>
      callApi('get', '/appointments/{appointment_id}/billing', { path }, { isBackground: true }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function getDayBillingQuery(date: LocalDate) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'dayBilling', date],
    queryFn: () => callApi('get', '/billing/day', { query: { date } }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function collectDeposit(appointmentId: string, body: Schemas['DepositPaymentRequest']) {
  const path = { appointment_id: appointmentId };
  return callApi(
    'post',
    '/appointments/{appointment_id}/deposit-payments',
    { path, body },
    NO_RETRY,
  );
}

export function collectOverage(appointmentId: string, body: Schemas['OveragePaymentRequest']) {
  const path = { appointment_id: appointmentId };
  return callApi(
    'post',
    '/appointments/{appointment_id}/overage-payments',
    { path, body },
    NO_RETRY,
  );
}

/** Records cash, a check or a card terminal payment. */
export function recordPayment(
  appointmentId: string,
  debt: Debt,
  body: Schemas['InvoicePaymentRequest'],
) {
  if (debt.kind === 'invoice') {
    const path = { invoice_id: debt.invoiceId };
    return callApi('post', '/invoices/{invoice_id}/payments', { path, body }, NO_RETRY);
  }
  return debt.kind === 'deposit'
    ? collectDeposit(appointmentId, body)
    : collectOverage(appointmentId, body);
}

export function refundPayment(paymentId: string, body: Schemas['RefundRequest']) {
  const path = { payment_id: paymentId };
  return callApi('post', '/payments/{payment_id}/refunds', { path, body }, NO_RETRY);
}

export function cancelDepositLink(paymentId: string) {
  return callApi('post', '/payments/{payment_id}/cancel', { path: { payment_id: paymentId } });
}

export function emailDepositLink(paymentId: string, body: Schemas['BillingEmailRequest']) {
  return callApi('post', '/payments/{payment_id}/emails', {
    path: { payment_id: paymentId },
    body,
  });
}

export function createInvoice(appointmentId: string, body: Schemas['InvoiceRequest']) {
  const path = { appointment_id: appointmentId };
  return callApi('post', '/appointments/{appointment_id}/invoices', { path, body }, NO_RETRY);
}

export function voidInvoice(invoiceId: string) {
  return callApi('post', '/invoices/{invoice_id}/void', { path: { invoice_id: invoiceId } });
}

export function emailInvoice(invoiceId: string, body: Schemas['BillingEmailRequest']) {
  return callApi('post', '/invoices/{invoice_id}/emails', {
    path: { invoice_id: invoiceId },
    body,
  });
}

export function getInvoiceSource(invoiceId: string): DownloadSource {
  return { url: `/exports/invoice/${invoiceId}` };
}

export function getSuperbillSource(appointmentId: string): DownloadSource {
  return { url: `/exports/superbill/${appointmentId}` };
}

export function getGatewaySettingsQuery() {
  return queryOptions({
    queryKey: GATEWAY_SETTINGS_KEY,
    queryFn: () => callApi('get', '/billing/gateway', {}),
  });
}

export function setGatewayKey(apiKey: string) {
  return callApi('put', '/billing/gateway', { body: { apiKey } });
}

export function removeGatewayKey() {
  return callApi('delete', '/billing/gateway', {});
}

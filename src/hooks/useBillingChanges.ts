import {
  onlineManager,
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { v4 as generateId } from 'uuid';

import type { Billing, PaymentAttempt } from '../domain/billing/types';
import { toIsoString } from '../domain/time';
import { ApiError, isRefusal } from '../network/apiError';
import { REQUEST_TIMEOUT_MS } from '../network/httpClient';
import { getCurrentTime } from '../network/serverClock';
import { getBillingQuery } from '../services/api/billing';
import { SCHEDULE_KEY } from '../services/api/schedule';
import { paymentsActions } from '../shared/redux/paymentsSlice';

import { useRuntime } from './useRuntime';

const ATTEMPT_LIFETIME_MS = 2 * REQUEST_TIMEOUT_MS;
const REFUSAL_STATUS = 409;

export function getMoneyRequestKey(appointmentId: string) {
  return ['moneyRequest', appointmentId];
}

async function cacheResponse(
  queryClient: QueryClient,
  appointmentId: string,
  request: Promise<Billing>,
): Promise<Billing> {
  const { queryKey } = getBillingQuery(appointmentId);
  try {
    const billing = await request;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, billing);
    return billing;
  } finally {
    void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
  }
}

/** For a request that is safe to repeat, such as voiding an invoice. */
export function useBillingChange(appointmentId: string) {
  const queryClient = useQueryClient();
  return (request: Promise<Billing>) => cacheResponse(queryClient, appointmentId, request);
}

/**
 * Returns a function that sends a payment, refund or invoice request once, and resolves to the
 * payment that it created. An unanswered attempt is stored, and blocks others until it is settled.
 */
export function useMoneyRequest(appointmentId: string) {
  const { store } = useRuntime();
  const queryClient = useQueryClient();

  function startAttempt(): PaymentAttempt {
    if (!onlineManager.isOnline()) {
      throw new ApiError('paymentOffline', REFUSAL_STATUS);
    }
    if (store.getState().unconfirmedPayments[appointmentId]?.isLost === false) {
      throw new ApiError('paymentUnconfirmed', REFUSAL_STATUS);
    }
    const attempt = {
      idempotencyKey: generateId(),
      expiresAt: toIsoString(getCurrentTime() + ATTEMPT_LIFETIME_MS),
    };
    store.dispatch(paymentsActions.attemptStarted({ appointmentId, ...attempt }));
    return attempt;
  }

  return useMutation({
    mutationKey: getMoneyRequestKey(appointmentId),
    async mutationFn(sendRequest: (attempt: PaymentAttempt) => Promise<Billing>) {
      const attempt = startAttempt();
      try {
        const { payments } = await cacheResponse(queryClient, appointmentId, sendRequest(attempt));
        store.dispatch(paymentsActions.attemptCleared(appointmentId));
        return payments.find(({ id }) => id === attempt.idempotencyKey);
      } catch (error) {
        if (isRefusal(error)) {
          store.dispatch(paymentsActions.attemptCleared(appointmentId));
        }
        throw error;
      }
    },
  }).mutateAsync;
}

import { useIsMutating, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAttemptOutcome } from '../domain/billing/status';
import type { Billing, BillingTotals } from '../domain/billing/types';
import { getCaseDate } from '../domain/cases';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import type { ScheduledCase } from '../domain/types';
import { getBillingQuery, getDayBillingQuery } from '../services/api/billing';
import { paymentsActions } from '../shared/redux/paymentsSlice';

import { getMoneyRequestKey } from './useBillingChanges';
import { useStoreDispatch, useStoreSelector } from './useStore';

const FAST_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** `unconfirmed`: money may have moved. `lost`: this device's last request certainly had no effect. */
export type PaymentActivity = 'idle' | 'sending' | 'unconfirmed' | 'lost';

export function usePaymentActivity(
  appointmentId: string,
  totals: BillingTotals | undefined,
): PaymentActivity {
  const attempt = useStoreSelector(state => state.unconfirmedPayments[appointmentId]);
  const isSending = useIsMutating({ mutationKey: getMoneyRequestKey(appointmentId) }) > 0;

  if (isSending) {
    return 'sending';
  }
  if (totals?.hasUnconfirmedPayment || attempt?.isLost === false) {
    return 'unconfirmed';
  }
  return attempt ? 'lost' : 'idle';
}

function isChangeExpected(billing: Billing | undefined): boolean {
  return (
    !!billing &&
    (billing.hasUnconfirmedPayment || billing.emails.some(({ state }) => state === 'queued'))
  );
}

/** Reads a case's billing. An unanswered request is settled by these reads, never by sending it again. */
export function useBilling(scheduledCase: ScheduledCase) {
  const { id } = scheduledCase;
  const date = getCaseDate(scheduledCase);
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const attempt = useStoreSelector(state => state.unconfirmedPayments[id]);
  const query = useQuery({
    ...getBillingQuery(id),
    refetchInterval: ({ state }) =>
      attempt?.isLost === false || isChangeExpected(state.data) ? FAST_POLL_INTERVAL_MS : MINUTE_MS,
  });
  const billing = query.data;
  const outcome = attempt && billing && getAttemptOutcome(attempt, billing);

  useEffect(() => {
    if (outcome === 'recorded') {
      dispatch(paymentsActions.attemptCleared(id));
    } else if (outcome === 'lost') {
      dispatch(paymentsActions.attemptLost(id));
    }
  }, [dispatch, id, outcome]);

  // A read can settle a payment, which the day's totals would show only at their next poll.
  useEffect(() => {
    if (billing) {
      queryClient.setQueryData(
        getDayBillingQuery(date).queryKey,
        totals => totals && { ...totals, [id]: billing },
      );
    }
  }, [billing, date, id, queryClient]);

  return query;
}

/** Polls quickly while mounted, as when a payer is about to use a link. */
export function useFastBillingPoll(appointmentId: string): void {
  useQuery({ ...getBillingQuery(appointmentId), refetchInterval: FAST_POLL_INTERVAL_MS });
}

/** Every case of a day shares one request. */
export function useBillingTotals(scheduledCase: ScheduledCase): BillingTotals | undefined {
  const query = getDayBillingQuery(getCaseDate(scheduledCase));
  return useQuery({ ...query, refetchInterval: MINUTE_MS }).data?.[scheduledCase.id];
}

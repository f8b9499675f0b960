import type { Billing, Payment, PaymentAttempt } from '../../domain/billing/types';
import { useMoneyRequest } from '../../hooks/useBillingChanges';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage, isRefusal } from '../../network/apiError';

/** A money request from a button. A refusal is a toast, and `BillingNotices` shows any other failure. */
export function useGatewayAction(appointmentId: string) {
  const sendMoneyRequest = useMoneyRequest(appointmentId);
  const showToast = useToast();

  return async function runGatewayAction(
    sendRequest: (attempt: PaymentAttempt) => Promise<Billing>,
  ): Promise<Payment | undefined> {
    try {
      return await sendMoneyRequest(sendRequest);
    } catch (error) {
      if (isRefusal(error)) {
        showToast({ message: getErrorMessage(error), isError: true });
      }
      return undefined;
    }
  };
}

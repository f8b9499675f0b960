import type { FormikValues } from 'formik';
import type Joi from 'joi';

import type { Billing, PaymentAttempt } from '../../../domain/billing/types';
import { useMoneyRequest } from '../../../hooks/useBillingChanges';
import { type ConfirmationOptions, useConfirmation } from '../../../hooks/useConfirmation';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { ApiError, isRefusal } from '../../../network/apiError';

const PAYMENT_FAILED_STATUS = 402;

interface MoneyFormOptions<Values> {
  appointmentId: string;
  initialValues: Values;
  schema: Joi.ObjectSchema;
  successMessage: string;
  getConfirmation?: (values: Values) => ConfirmationOptions;
  sendRequest: (values: Values, attempt: PaymentAttempt) => Promise<Billing>;
}

/** A form that moves money. It closes on an unknown outcome, so that its button is never a retry. */
export function useMoneyForm<Values extends FormikValues>({
  appointmentId,
  getConfirmation,
  sendRequest,
  ...formOptions
}: MoneyFormOptions<Values>) {
  const sendMoneyRequest = useMoneyRequest(appointmentId);
  const requestConfirmation = useConfirmation();

  /** Resolves to whether the outcome is known, and rejects if it is a failure. */
  async function submitValues(values: Values): Promise<boolean> {
    try {
      const payment = await sendMoneyRequest(attempt => sendRequest(values, attempt));
      if (payment?.state === 'failed') {
        throw new ApiError('paymentFailed', PAYMENT_FAILED_STATUS);
      }
      return payment === undefined || payment.state === 'succeeded';
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      return false;
    }
  }

  const form = useScreenForm({
    ...formOptions,
    async onSave(values): Promise<boolean> {
      if (getConfirmation && !(await requestConfirmation(getConfirmation(values)))) {
        return false;
      }
      const isOutcomeKnown = await submitValues(values);
      if (!isOutcomeKnown) {
        form.leaveScreen();
      }
      return isOutcomeKnown;
    },
  });
  return form;
}

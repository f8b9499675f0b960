import type { StaticScreenProps } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../components/billing/AmountRow';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildAmountFields, createAmountSchema } from '../../../domain/billing/amountForm';
import { formatCard, formatPaymentTitle } from '../../../domain/billing/text';
import { formatMoney, parseMoney } from '../../../domain/money';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useCase } from '../../../hooks/useSchedule';
import { refundPayment } from '../../../services/api/billing';

import { useMoneyForm } from './useMoneyForm';

export function RefundScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Refund']>) {
  const { t } = useTranslation();
  const { appointmentId, payment, creditCents } = route.params;
  const { refundableCents, method } = payment;
  const scheduledCase = useCase(appointmentId).data;
  const destination =
    method === 'link' || method === 'savedCard'
      ? t('billing.refund.toCard', { card: formatCard(payment) })
      : t('billing.refund.byHand');
  const form = useMoneyForm({
    appointmentId,
    initialValues: {
      amount: formatMoney(Math.min(refundableCents, creditCents || refundableCents)),
      note: '',
    },
    schema: createAmountSchema(refundableCents),
    successMessage: t('billing.refund.done'),
    getConfirmation: values => ({
      icon: Undo,
      title: t('billing.refund.confirmTitle', {
        amount: formatMoney(parseMoney(values.amount) ?? 0),
      }),
      message: destination,
      confirmLabel: t('billing.refund.confirm'),
    }),
    sendRequest: (values, attempt) =>
      refundPayment(payment.id, { ...attempt, ...buildAmountFields(values, refundableCents) }),
  });
  const dueAgainCents = (parseMoney(form.values.amount) ?? 0) - creditCents;

  return (
    <FormScreen
      title={t('billing.kinds.refund')}
      subtitle={scheduledCase?.patient.name}
      submitLabel={t('billing.refund.submit')}
      form={form}
    >
      <Card>
        {scheduledCase && (
          <AmountRow
            label={formatPaymentTitle(payment, scheduledCase)}
            value={formatMoney(payment.amountCents)}
          />
        )}
        <AmountRow
          isTotal
          label={t('billing.refund.available')}
          value={formatMoney(refundableCents)}
        />
      </Card>
      <Card>
        <FormTextField
          name="amount"
          label={t('billing.form.amount')}
          hint={destination}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormTextField
          name="note"
          label={t('billing.form.note')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </Card>
      {form.isValid && dueAgainCents > 0 && scheduledCase?.status !== 'cancelled' && (
        <Banner
          tone="info"
          title={t('billing.refund.dueAgain', { amount: formatMoney(dueAgainCents) })}
          message={t('billing.refund.dueAgainHint')}
        />
      )}
    </FormScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../components/billing/AmountRow';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { buildOptions } from '../../../components/common/options';
import {
  type AmountValues,
  buildAmountFields,
  createAmountSchema,
} from '../../../domain/billing/amountForm';
import type { RecordedMethod } from '../../../domain/billing/types';
import { formatMoney } from '../../../domain/money';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useCase } from '../../../hooks/useSchedule';
import { recordPayment } from '../../../services/api/billing';

import { useMoneyForm } from './useMoneyForm';

const METHODS: RecordedMethod[] = ['cash', 'check', 'terminal'];

export function RecordPaymentScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['RecordPayment']>) {
  const { t } = useTranslation();
  const { appointmentId, debt, dueCents } = route.params;
  const patient = useCase(appointmentId).data?.patient;
  const form = useMoneyForm<AmountValues & { method: RecordedMethod }>({
    appointmentId,
    initialValues: { method: 'cash', amount: formatMoney(dueCents), note: '' },
    schema: createAmountSchema(dueCents),
    successMessage: t('billing.record.done'),
    sendRequest: (values, attempt) =>
      recordPayment(appointmentId, debt, {
        ...attempt,
        ...buildAmountFields(values, dueCents),
        method: values.method,
      }),
  });

  return (
    <FormScreen
      title={t('billing.record.title')}
      subtitle={patient?.name}
      submitLabel={t('billing.record.submit')}
      form={form}
    >
      <Card>
        <AmountRow
          isTotal
          label={t(`billing.record.due.${debt.kind}`)}
          value={formatMoney(dueCents)}
        />
      </Card>
      <Card>
        <ChipGroup
          label={t('billing.record.method')}
          options={buildOptions(METHODS, method => t(`billing.methods.${method}`))}
          selected={form.values.method}
          onSelect={method => form.setFieldValue('method', method)}
        />
        {debt.kind !== 'invoice' && (
          <FormTextField
            name="amount"
            label={t('billing.form.amount')}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
        <FormTextField
          name="note"
          label={t('billing.form.note')}
          hint={t('billing.record.noteHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}

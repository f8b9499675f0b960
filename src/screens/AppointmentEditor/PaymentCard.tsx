import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldPair } from '../../components/common/FieldPair';
import { FormTextField } from '../../components/common/FormTextField';
import type { AppointmentValues } from '../../domain/appointmentForm';
import { formatMoney } from '../../domain/money';
import { usePayers } from '../../hooks/usePayers';
import { getErrorMessage } from '../../network/apiError';

import { MinutesField } from './MinutesField';

export function PaymentCard() {
  const { t } = useTranslation();
  const { values, initialValues, setFieldValue } = useFormikContext<AppointmentValues>();
  const { data: payers = [], error } = usePayers();
  const defaultPayerId = payers.find(payer => payer.isDefault)?.id ?? null;

  return (
    <Card title={t('appointments.payment')}>
      <ChipGroup
        label={t('cases.payer')}
        error={error && payers.length === 0 ? getErrorMessage(error) : undefined}
        options={payers
          .filter(payer => !payer.isArchived || payer.id === initialValues.payerId)
          .map(payer => ({ value: payer.id, label: payer.name }))}
        selected={values.payerId ?? defaultPayerId}
        onSelect={payerId => setFieldValue('payerId', payerId === defaultPayerId ? null : payerId)}
      />
      <FieldPair>
        <FormTextField
          name="deposit"
          label={t('cases.deposit')}
          inputMode="decimal"
          placeholder={formatMoney(0)}
          selectTextOnFocus
        />
        <MinutesField name="depositCoversMin" label={t('appointments.depositCovers')} />
      </FieldPair>
    </Card>
  );
}

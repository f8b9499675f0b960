import type { StaticScreenProps } from '@react-navigation/native';
import Joi from 'joi';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EmailField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { formatMoney } from '../../../domain/money';
import { createEmailSchema } from '../../../domain/validation';
import { useCase } from '../../../hooks/useSchedule';
import { createInvoice } from '../../../services/api/billing';
import { HeadlineAmount } from '../HeadlineAmount';

import { useMoneyForm } from './useMoneyForm';

export function SendInvoiceScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['SendInvoice']>) {
  const { t } = useTranslation();
  const { appointmentId, dueCents } = route.params;
  const patient = useCase(appointmentId).data?.patient;
  const form = useMoneyForm({
    appointmentId,
    initialValues: { email: patient?.email ?? '' },
    schema: Joi.object({ email: createEmailSchema().allow('') }),
    successMessage: t('billing.invoice.created'),
    sendRequest: ({ email }, attempt) =>
      createInvoice(appointmentId, {
        ...attempt,
        amountCents: dueCents,
        email: email.trim() || null,
      }),
  });

  return (
    <FormScreen
      title={t('billing.invoice.send')}
      subtitle={patient?.name}
      submitLabel={t(
        form.values.email.trim() ? 'billing.email.invoice' : 'billing.invoice.createOnly',
      )}
      form={form}
    >
      <Card>
        <HeadlineAmount label={t('billing.record.due.overage')} amount={formatMoney(dueCents)}>
          <AppText variant="detail" color="muted">
            {t('billing.invoice.contents')}
          </AppText>
        </HeadlineAmount>
      </Card>
      <Card>
        <EmailField hint={t('billing.invoice.emailHint')} />
      </Card>
    </FormScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import Joi from 'joi';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as deriveId, v4 as generateId } from 'uuid';

import { Card } from '../../../components/common/Card';
import { EmailField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { createEmailSchema } from '../../../domain/validation';
import { useBillingChange } from '../../../hooks/useBillingChanges';
import { useCase } from '../../../hooks/useSchedule';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { emailDepositLink, emailInvoice } from '../../../services/api/billing';

export function BillingEmailScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['BillingEmail']>) {
  const { t } = useTranslation();
  const { appointmentId, subject, subjectId } = route.params;
  const patient = useCase(appointmentId).data?.patient;
  const applyChange = useBillingChange(appointmentId);
  const [formId] = useState(() => generateId());
  const sendEmail = subject === 'link' ? emailDepositLink : emailInvoice;
  const form = useScreenForm({
    initialValues: { email: patient?.email ?? '' },
    schema: Joi.object({ email: createEmailSchema() }),
    successMessage: t('billing.email.queued'),
    // A retry to the same address repeats its key, and a corrected address gets a new one.
    onSave: ({ email }) =>
      applyChange(sendEmail(subjectId, { email, idempotencyKey: deriveId(email, formId) })),
  });

  return (
    <FormScreen
      title={t(`billing.email.${subject}`)}
      subtitle={patient?.name}
      submitLabel={t('billing.email.submit')}
      form={form}
    >
      <Card isList>
        <ListRow
          leading={<IconTile icon={Mail} />}
          title={t(`billing.email.contents.${subject}.title`)}
          subtitle={t(`billing.email.contents.${subject}.message`)}
        />
      </Card>
      <Card>
        <EmailField hint={t('billing.email.hint')} />
      </Card>
    </FormScreen>
  );
}

import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { AddressField, EmailField, NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { getChangedFields } from '../../../domain/changes';
import { findTaxIdError } from '../../../domain/practice/identifiers';
import type { Organization } from '../../../domain/practice/types';
import {
  createEmailSchema,
  createRequiredTextSchema,
  createRuleSchema,
  MAX_SHORT_TEXT_LENGTH,
} from '../../../domain/validation';
import { useOrganization, useUpdateOrganization } from '../../../hooks/useOrganization';
import { useScreenForm } from '../../../hooks/useScreenForm';

export function PracticeDetailsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLoader title={t('settings.links.PracticeDetails')} query={useOrganization()}>
      {organization => <PracticeForm organization={organization} />}
    </ScreenLoader>
  );
}

function PracticeForm({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const updateOrganization = useUpdateOrganization();
  const { name, address, phone, email, taxId } = organization;
  const [initialValues] = useState({ name, address, phone, email, taxId });

  const form = useScreenForm({
    initialValues,
    schema: Joi.object({
      name: createRequiredTextSchema(t('settings.practice.nameRequired')),
      email: createEmailSchema().allow(''),
      taxId: createRuleSchema(findTaxIdError),
    }),
    successMessage: t('settings.practice.saved'),
    onSave: values =>
      updateOrganization.mutateAsync(
        getChangedFields(initialValues, { ...values, email: values.email.trim() }),
      ),
  });

  return (
    <FormScreen title={t('settings.links.PracticeDetails')} form={form}>
      <Card>
        <NameField name="name" label={t('settings.practice.name')} />
        <AddressField />
        <FormTextField
          name="phone"
          label={t('settings.practice.phone')}
          inputMode="tel"
          autoComplete="tel"
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <EmailField autoComplete="email" />
        <FormTextField
          name="taxId"
          label={t('settings.practice.taxId')}
          hint={t('settings.practice.taxIdHint')}
          inputMode="numeric"
        />
      </Card>
    </FormScreen>
  );
}

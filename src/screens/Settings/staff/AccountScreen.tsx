import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { EmailField, NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { TextField } from '../../../components/common/TextField';
import { getChangedFields } from '../../../domain/changes';
import {
  createAccountFormSchema,
  createAccountFormValues,
} from '../../../domain/practice/accountForm';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useUpdateAccount } from '../../../hooks/useStaff';

import { ProviderCard } from './ProviderCard';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const [initialValues] = useState(createAccountFormValues(user));

  const form = useScreenForm({
    initialValues,
    schema: createAccountFormSchema(),
    successMessage: t('settings.account.saved'),
    onSave: values => updateAccount.mutateAsync(getChangedFields(initialValues, values)),
  });

  return (
    <FormScreen title={t('settings.account.title')} form={form}>
      <Card>
        <NameField name="displayName" label={t('settings.staff.name')} autoComplete="name" />
        <EmailField readOnly />
        <TextField
          label={t('settings.staff.role')}
          value={t(`common.roles.${user.role}`)}
          hint={t('settings.account.roleHint')}
          readOnly
        />
      </Card>
      {user.role === 'provider' && <ProviderCard />}
    </FormScreen>
  );
}

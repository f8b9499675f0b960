import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Card } from '../../../components/common/Card';
import { CheckRow } from '../../../components/common/CheckRow';
import { EmailField, NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { getChangedFields } from '../../../domain/changes';
import {
  createAccountFormSchema,
  createAccountFormValues,
  ROLES,
} from '../../../domain/practice/accountForm';
import type { StaffMember } from '../../../domain/practice/types';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useCreateStaffMember, useStaff, useUpdateStaffMember } from '../../../hooks/useStaff';
import { createRecord } from '../createRecord';
import { useRouteParams } from '../useRouteParams';

import { ProviderCard } from './ProviderCard';
import { AccessActions, DeactivateAction } from './StaffActions';

export function StaffEditorScreen() {
  const { t } = useTranslation();
  const userId = useRouteParams<'StaffEditor'>()?.userId;
  const title = t(userId ? 'settings.staff.edit' : 'settings.staff.invite');
  return (
    <ScreenLoader title={title} query={useStaff()}>
      {staff => <StaffForm title={title} member={staff.find(({ id }) => id === userId)} />}
    </ScreenLoader>
  );
}

function StaffForm({ title, member }: { title: string; member?: StaffMember }) {
  const { t } = useTranslation();
  const createMember = useCreateStaffMember();
  const updateMember = useUpdateStaffMember();
  const [id] = useState(() => member?.id ?? generateUuid());
  const [initialValues] = useState(createAccountFormValues(member));

  const form = useScreenForm({
    initialValues,
    schema: createAccountFormSchema(),
    successMessage: t(member ? 'settings.staff.saved' : 'settings.staff.added'),
    onSave: values =>
      member
        ? updateMember.mutateAsync({ id, ...getChangedFields(initialValues, values) })
        : createRecord({ id, ...values }, createMember, updateMember),
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={member ? undefined : t('settings.staff.sendInvitation')}
    >
      {member && <AccessActions member={member} />}
      <Card>
        <NameField name="displayName" label={t('settings.staff.name')} />
        <EmailField
          readOnly={member?.hasSignedIn}
          hint={t(member?.hasSignedIn ? 'settings.errors.emailLocked' : 'settings.staff.emailHint')}
        />
      </Card>
      <RowGroup title={t('settings.staff.role')}>
        {ROLES.map(role => (
          <CheckRow
            key={role}
            role="radio"
            label={t(`common.roles.${role}`)}
            description={t(`settings.staff.roleDescriptions.${role}`)}
            isChecked={form.values.role === role}
            onChange={() => form.setFieldValue('role', role)}
          />
        ))}
      </RowGroup>
      {(form.values.role === 'provider' || !!form.errors.npi) && <ProviderCard />}
      {member?.isActive && <DeactivateAction member={member} onDeactivated={form.leaveScreen} />}
    </FormScreen>
  );
}

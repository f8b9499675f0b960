import Joi from 'joi';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Card } from '../../../components/common/Card';
import { AddressField, NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { SelectField } from '../../../components/common/SelectField';
import { getChangedFields } from '../../../domain/changes';
import { getDeviceTimezone } from '../../../domain/dates';
import { describeTimezone } from '../../../domain/timezones';
import type { Office } from '../../../domain/types';
import { createRequiredTextSchema } from '../../../domain/validation';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useCreateOffice, useOffices, useUpdateOffice } from '../../../hooks/useOffices';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { createRecord } from '../createRecord';
import { useRouteParams } from '../useRouteParams';

import { OfficeActions } from './OfficeActions';
import { TimezoneSheet } from './TimezoneSheet';

export function OfficeEditorScreen() {
  const { t } = useTranslation();
  const officeId = useRouteParams<'OfficeEditor'>()?.officeId;
  const title = t(officeId ? 'settings.offices.edit' : 'settings.offices.new');
  return (
    <ScreenLoader title={title} query={useOffices()}>
      {offices => <OfficeForm title={title} office={offices.find(({ id }) => id === officeId)} />}
    </ScreenLoader>
  );
}

function OfficeForm({ title, office }: { title: string; office?: Office }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const createOffice = useCreateOffice();
  const updateOffice = useUpdateOffice();
  const [id] = useState(() => office?.id ?? generateUuid());
  const [initialValues] = useState({
    name: office?.name ?? '',
    address: office?.address ?? '',
    timezone: office?.timezone ?? getDeviceTimezone(),
  });

  function confirmTimezoneChange(timezone: string) {
    return requestConfirmation({
      icon: Globe,
      title: t('settings.offices.changeTimezone.title', describeTimezone(timezone)),
      message: t('settings.offices.changeTimezone.message'),
      confirmLabel: t('settings.offices.changeTimezone.action'),
    });
  }

  const form = useScreenForm({
    initialValues,
    schema: Joi.object({ name: createRequiredTextSchema(t('settings.offices.nameRequired')) }),
    successMessage: t('settings.offices.saved'),
    async onSave(values) {
      if (!office) {
        return createRecord({ id, ...values }, createOffice, updateOffice);
      }
      const changes = getChangedFields(initialValues, values);
      if (changes.timezone && !(await confirmTimezoneChange(changes.timezone))) {
        return false;
      }
      return updateOffice.mutateAsync({ id, ...changes });
    },
  });

  return (
    <FormScreen title={title} form={form}>
      <Card>
        <NameField name="name" label={t('settings.offices.name')} />
        <AddressField />
        <SelectField
          label={t('settings.offices.timezone')}
          hint={t('settings.offices.timezoneHint')}
          icon={Globe}
          valueText={describeTimezone(form.values.timezone).name}
          renderSheet={closeSheet => (
            <TimezoneSheet
              selected={form.values.timezone}
              onSelect={timezone => form.setFieldValue('timezone', timezone)}
              onClose={closeSheet}
            />
          )}
        />
      </Card>
      {office && <OfficeActions office={office} onDeleted={form.leaveScreen} />}
    </FormScreen>
  );
}

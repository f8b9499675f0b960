import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { OptionSheet } from '../../components/common/OptionSheet';
import { SelectField } from '../../components/common/SelectField';
import type { Kit } from '../../domain/types';
import { setMessage } from '../../domain/validation';
import { useKitMutation } from '../../hooks/useKits';
import { useOffices } from '../../hooks/useOffices';
import { useScreenForm } from '../../hooks/useScreenForm';
import { createKit, updateKit } from '../../services/api/kits';

import { type IssuedToken, KitTokenView } from './KitTokenView';

/** Without `kit`, the screen adds one. */
export type KitEditorParams = { kit?: Pick<Kit, 'id' | 'name' | 'officeId'> };

export function KitEditorScreen({ route }: StaticScreenProps<KitEditorParams>) {
  const navigation = useNavigation();
  const [issuedToken, setIssuedToken] = useState<IssuedToken | null>(null);

  return issuedToken ? (
    <KitTokenView issuedToken={issuedToken} onDone={navigation.goBack} />
  ) : (
    <KitForm kit={route.params.kit} onCreated={setIssuedToken} />
  );
}

function KitForm({
  kit,
  onCreated,
}: KitEditorParams & { onCreated: (token: IssuedToken) => void }) {
  const { t } = useTranslation();
  const offices = useOffices().data ?? [];
  const [id] = useState(() => kit?.id ?? generateId());
  const defaultOffice = offices.length === 1 ? offices[0] : undefined;

  const saveMutation = useKitMutation(async (values: Pick<Kit, 'name' | 'officeId'>) => {
    if (kit) {
      return updateKit(id, values);
    }
    onCreated({ ...(await createKit({ id, ...values })), name: values.name });
    // The screen stays open to show the token.
    return false;
  });
  const form = useScreenForm({
    initialValues: { name: kit?.name ?? '', officeId: kit?.officeId ?? defaultOffice?.id ?? '' },
    schema: Joi.object({
      name: setMessage(Joi.string().trim().max(120), t('kits.settings.nameError')),
      officeId: setMessage(
        Joi.string(),
        t(offices.length > 0 ? 'kits.settings.officeError' : 'kits.settings.noOffices'),
      ),
    }),
    onSave: saveMutation.mutateAsync,
    successMessage: t('kits.settings.saved'),
  });

  return (
    <FormScreen title={t(kit ? 'kits.settings.edit' : 'kits.settings.add')} form={form}>
      <Card>
        <FormTextField name="name" label={t('kits.settings.name')} autoCapitalize="words" />
        <SelectField
          label={t('kits.settings.office')}
          valueText={offices.find(office => office.id === form.values.officeId)?.name}
          error={form.touched.officeId ? form.errors.officeId : undefined}
          renderSheet={closeSheet => (
            <OptionSheet
              title={t('kits.settings.office')}
              options={offices.map(office => ({ value: office.id, label: office.name }))}
              selected={form.values.officeId}
              onSelect={officeId => form.setFieldValue('officeId', officeId)}
              onClose={closeSheet}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { buildOptions } from '../../components/common/options';
import { bulletSchema, type ConsiderationBullet, SECTION_KEYS } from '../../domain/considerations';
import type { Patient, Schemas } from '../../domain/types';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/validation';
import { useInvalidatingMutation } from '../../hooks/useInvalidatingMutation';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useToastMutation } from '../../hooks/useToastMutation';
import { CONSIDERATIONS_KEY, saveBullet } from '../../services/api/considerations';

import { ResetEditButton } from './ResetEditButton';

export type BulletEditorParams = { patient: Patient; bullet?: ConsiderationBullet };

export function BulletEditorScreen({ route }: StaticScreenProps<BulletEditorParams>) {
  const { t } = useTranslation();
  const { patient, bullet } = route.params;
  const [key] = useState(() => bullet?.key ?? generateId());
  const sendEdit = (edit: Schemas['BulletEdit']) => saveBullet(patient.id, edit);
  const save = useInvalidatingMutation(sendEdit, CONSIDERATIONS_KEY);
  const removal = useToastMutation(sendEdit, CONSIDERATIONS_KEY, t('considerations.note.removed'));
  const form = useScreenForm({
    initialValues: { section: bullet?.section ?? 'notes', text: bullet?.text ?? '' },
    schema: bulletSchema,
    onSave: values => save.mutateAsync({ key, ...values }),
    successMessage: t('considerations.note.saved'),
  });

  async function removeDraftedBullet() {
    if (await removal.runMutation({ key, section: form.values.section, text: '' })) {
      form.leaveScreen();
    }
  }

  return (
    <FormScreen
      title={t(bullet ? 'considerations.note.edit' : 'considerations.note.add')}
      subtitle={patient.name}
      form={form}
    >
      <Card>
        <FormTextField
          name="text"
          label={t('considerations.note.text')}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
        />
        <ChipGroup
          label={t('considerations.note.heading')}
          options={buildOptions(SECTION_KEYS, section => t(`considerations.sections.${section}`))}
          selected={form.values.section}
          onSelect={section => form.setFieldValue('section', section)}
        />
      </Card>
      {bullet?.origin === 'draft' && (
        <Button
          label={t('considerations.note.remove')}
          variant="dangerTinted"
          isLoading={removal.isPending}
          onPress={removeDraftedBullet}
        />
      )}
      {bullet && (
        <ResetEditButton
          patientId={patient.id}
          item={bullet}
          removeLabel={t('considerations.note.remove')}
          onReset={form.leaveScreen}
        />
      )}
    </FormScreen>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { Stack } from '../../components/common/Layout';
import { buildOptions } from '../../components/common/options';
import {
  type ConsiderationMedication,
  formatLastDose,
  MEDICATION_ACTIONS,
  type MedicationAction,
  medicationSchema,
} from '../../domain/considerations';
import { joinDetails } from '../../domain/text';
import type { Patient, Schemas } from '../../domain/types';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../domain/validation';
import { useInvalidatingMutation } from '../../hooks/useInvalidatingMutation';
import { useScreenForm } from '../../hooks/useScreenForm';
import { CONSIDERATIONS_KEY, saveMedication } from '../../services/api/considerations';

import { ResetEditButton } from './ResetEditButton';

export type MedicationEditorParams = { patient: Patient; medication?: ConsiderationMedication };

export function MedicationEditorScreen({ route }: StaticScreenProps<MedicationEditorParams>) {
  const { t } = useTranslation();
  const { patient, medication } = route.params;
  const [key] = useState(() => medication?.key ?? generateId());
  const save = useInvalidatingMutation(
    (edit: Schemas['MedicationEdit']) => saveMedication(patient.id, edit),
    CONSIDERATIONS_KEY,
  );
  const form = useScreenForm({
    initialValues: {
      name: medication?.name ?? '',
      action: medication?.action ?? null,
      instruction: medication?.action ? medication.instruction : '',
    },
    schema: medicationSchema,
    onSave: async ({ action, ...texts }) =>
      action !== null && save.mutateAsync({ key, action, ...texts }),
    successMessage: t('considerations.medication.saved'),
  });
  const details = medication && joinDetails(medication.dose, formatLastDose(medication));

  /** An untouched instruction belongs to the initial action, and would contradict another. */
  function selectAction(action: MedicationAction) {
    const { values, initialValues } = form;
    const isUntouched = ['', initialValues.instruction].includes(values.instruction);
    const defaultInstruction = action === initialValues.action ? initialValues.instruction : '';
    const instruction = isUntouched ? defaultInstruction : values.instruction;
    void form.setValues({ ...values, action, instruction });
  }

  return (
    <FormScreen
      title={t(medication ? 'considerations.medication.edit' : 'considerations.medication.add')}
      subtitle={patient.name}
      form={form}
    >
      <Card>
        {medication ? (
          <Stack>
            <AppText variant="heading">{medication.name}</AppText>
            {!!details && (
              <AppText variant="detail" color="muted">
                {details}
              </AppText>
            )}
          </Stack>
        ) : (
          <FormTextField
            name="name"
            label={t('considerations.medication.name')}
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
          />
        )}
        <ChipGroup
          label={t('considerations.medication.action')}
          options={buildOptions(MEDICATION_ACTIONS, action =>
            t(`considerations.actions.${action}`),
          )}
          selected={form.values.action}
          onSelect={selectAction}
          error={form.submitCount > 0 ? form.errors.action : undefined}
          isJustified
        />
        <FormTextField
          name="instruction"
          label={t('considerations.medication.instruction')}
          multiline
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </Card>
      {medication && (
        <ResetEditButton
          patientId={patient.id}
          item={medication}
          removeLabel={t('considerations.medication.remove')}
          onReset={form.leaveScreen}
        />
      )}
    </FormScreen>
  );
}

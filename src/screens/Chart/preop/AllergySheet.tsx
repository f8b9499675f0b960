import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { type Allergy, includesAllergy, listAllergyNames } from '../../../domain/chart/allergies';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useUnsyncedAllergies } from '../../../hooks/useIntake';
import { useChartContext } from '../chartContext';

interface AllergySheetProps {
  allergy: Allergy | undefined;
  onSave: (allergy: Allergy) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function AllergySheet({ allergy, onSave, onDelete, onClose }: AllergySheetProps) {
  const { t } = useTranslation();
  const { patient } = useChartContext().scheduledCase;
  const [substance, setSubstance] = useState(allergy?.substance ?? '');
  const [reaction, setReaction] = useState(allergy?.reaction ?? '');
  const unsyncedNames = listAllergyNames(useUnsyncedAllergies(patient.id));
  const isInPatientRecord =
    allergy !== undefined && includesAllergy([...patient.allergies, ...unsyncedNames], allergy);
  const canSave =
    substance.trim() !== '' && (substance !== allergy?.substance || reaction !== allergy.reaction);

  // Dismissing the sheet also saves, so a typed allergy is never dropped.
  const finishEditing = () =>
    canSave ? onSave({ substance: substance.trim(), reaction }) : onClose();

  return (
    <Sheet
      title={t(allergy ? 'preop.allergies.edit' : 'preop.allergies.add')}
      onClose={finishEditing}
      footer={
        <Row>
          {allergy && !isInPatientRecord && (
            <Button label={t('common.delete')} variant="dangerTinted" onPress={onDelete} />
          )}
          <Button
            label={t('common.save')}
            fill
            isDisabled={substance.trim() === ''}
            onPress={finishEditing}
          />
        </Row>
      }
    >
      <TextField
        label={t('preop.allergies.substance')}
        hint={isInPatientRecord ? t('preop.allergies.inPatientRecord') : undefined}
        value={substance}
        onChangeText={setSubstance}
        readOnly={isInPatientRecord}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        label={t('preop.allergies.reaction')}
        value={reaction}
        onChangeText={setReaction}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';

import { buildOptions } from '../../../components/common/options';
import { LAST_TAKEN_CHOICES } from '../../../domain/intake/questions';
import type { MedicationValues } from '../../../domain/intake/types';
import { AnswerButtons } from '../fields/AnswerButtons';
import { ItemListQuestion } from '../fields/ItemListQuestion';
import { Question } from '../fields/Question';
import { TextQuestion } from '../fields/TextQuestion';
import { useKiosk } from '../kioskContext';

const EMPTY_MEDICATION: MedicationValues = { name: '', dose: '', lastTaken: null };

export function MedicationsStep() {
  const { t } = useTranslation();
  const { values, setValues } = useKiosk();
  const lastTakenOptions = buildOptions(LAST_TAKEN_CHOICES, choice =>
    t(`kiosk.medications.lastTakenChoices.${choice}`),
  );

  return (
    <ItemListQuestion
      name="medications"
      hasItems={values.hasMedications}
      items={values.medications}
      emptyItem={EMPTY_MEDICATION}
      onChange={(hasMedications, medications) => setValues({ hasMedications, medications })}
      renderFields={(medication, updateMedication, path) => (
        <>
          <TextQuestion
            name={`${path}.name`}
            label={t('kiosk.medications.name')}
            value={medication.name}
            onChangeText={name => updateMedication({ name })}
          />
          <TextQuestion
            label={t('kiosk.medications.dose')}
            placeholder={t('kiosk.medications.dosePlaceholder')}
            value={medication.dose}
            onChangeText={dose => updateMedication({ dose })}
          />
          <Question name={`${path}.lastTaken`} label={t('kiosk.medications.lastTaken')}>
            <AnswerButtons
              label={t('kiosk.medications.lastTaken')}
              options={lastTakenOptions}
              selected={medication.lastTaken}
              onSelect={lastTaken => updateMedication({ lastTaken })}
            />
          </Question>
        </>
      )}
    />
  );
}

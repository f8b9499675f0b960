import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../../components/common/CheckRow';
import { Stack } from '../../../components/common/Layout';
import { toggleItem } from '../../../domain/collections';
import type { AllergyValues } from '../../../domain/intake/types';
import { ItemListQuestion } from '../fields/ItemListQuestion';
import { Question } from '../fields/Question';
import { TextQuestion } from '../fields/TextQuestion';
import { useKiosk } from '../kioskContext';
import { useReactionOptions } from '../useReactionOptions';

const EMPTY_ALLERGY: AllergyValues = { substance: '', reactions: [] };

export function AllergiesStep() {
  const { t } = useTranslation();
  const { values, setValues } = useKiosk();
  const reactionOptions = useReactionOptions();

  return (
    <ItemListQuestion
      name="allergies"
      hasItems={values.hasAllergies}
      items={values.allergies}
      emptyItem={EMPTY_ALLERGY}
      onChange={(hasAllergies, allergies) => setValues({ hasAllergies, allergies })}
      renderFields={({ substance, reactions }, updateAllergy, path) => (
        <>
          <TextQuestion
            name={`${path}.substance`}
            label={t('kiosk.allergies.substance')}
            value={substance}
            onChangeText={text => updateAllergy({ substance: text })}
          />
          <Question name={`${path}.reactions`} label={t('kiosk.allergies.reaction')}>
            <Stack>
              {reactionOptions.map(({ value, label }) => (
                <CheckRow
                  key={value}
                  label={label}
                  isChecked={reactions.includes(value)}
                  onChange={() => updateAllergy({ reactions: toggleItem(reactions, value) })}
                />
              ))}
            </Stack>
          </Question>
        </>
      )}
    />
  );
}

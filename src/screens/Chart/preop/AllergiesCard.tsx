import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { ListRow, RowList } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { type Allergy, includesAllergy, listAllergies } from '../../../domain/chart/allergies';
import { useLatestIntake, useUnsyncedAllergies } from '../../../hooks/useIntake';
import { useChartContext } from '../chartContext';

import { AllergySheet } from './AllergySheet';

export function AllergiesCard() {
  const { t } = useTranslation();
  const { chart, scheduledCase, isReadOnly, updateFields } = useChartContext();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { patient } = scheduledCase;
  const unsyncedAllergies = useUnsyncedAllergies(patient.id);
  const latestIntake = useLatestIntake(patient.id);
  // An uploaded intake only adds reactions, so an allergy removed from the record stays removed.
  const recordedAllergies = (latestIntake?.answers.allergies ?? []).filter(allergy =>
    includesAllergy(patient.allergies, allergy),
  );
  const allergies = listAllergies(patient, chart, [...unsyncedAllergies, ...recordedAllergies]);
  const isConfirmed = chart.allergies !== null && chart.allergies.length >= allergies.length;
  const confirmedLabel = t(
    allergies.length > 0 ? 'preop.allergies.confirmed' : 'preop.allergies.noneKnown',
  );

  function replaceAllergy(index: number, ...replacements: Allergy[]) {
    updateFields({
      allergies: [...allergies.slice(0, index), ...replacements, ...allergies.slice(index + 1)],
    });
    setEditedIndex(null);
  }

  return (
    <Card
      title={t('chart.fields.allergies')}
      gap="sm"
      accessory={
        <Pill
          tone={isConfirmed ? 'success' : 'warning'}
          label={isConfirmed ? confirmedLabel : t('preop.allergies.unanswered')}
        />
      }
    >
      <RowList>
        {allergies.map(({ substance, reaction }, index) => (
          <ListRow
            key={substance}
            title={substance}
            titleColor="danger"
            subtitle={reaction || t('preop.allergies.noReaction')}
            onPress={isReadOnly ? undefined : () => setEditedIndex(index)}
          />
        ))}
      </RowList>
      {!isReadOnly && (
        <Row>
          {!isConfirmed && (
            <Button
              label={t(
                allergies.length > 0 ? 'preop.allergies.confirm' : 'preop.allergies.noneKnown',
              )}
              variant="tinted"
              isCompact
              fill
              onPress={() => updateFields({ allergies })}
            />
          )}
          <Button
            label={t('preop.allergies.add')}
            icon={Plus}
            variant="outline"
            isCompact
            fill
            onPress={() => setEditedIndex(allergies.length)}
          />
        </Row>
      )}
      {editedIndex !== null && (
        <AllergySheet
          allergy={allergies[editedIndex]}
          onSave={allergy => replaceAllergy(editedIndex, allergy)}
          onDelete={() => replaceAllergy(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

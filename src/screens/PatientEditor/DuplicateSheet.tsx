import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { DetailCard } from '../../components/common/DetailCard';
import { Sheet } from '../../components/common/Sheet';
import { listContactDetails, listHealthDetails } from '../../domain/patientDetails';
import type { Patient } from '../../domain/types';
import { spacing } from '../../styles/metrics';

interface DuplicateSheetProps {
  duplicates: Patient[];
  onSelect: (patientId: string) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function DuplicateSheet({ duplicates, onSelect, onCreate, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('patients.duplicate.title')}
      subtitle={t('patients.duplicate.message')}
      onClose={onClose}
      footer={
        <Button label={t('patients.duplicate.addAnyway')} variant="outline" onPress={onCreate} />
      }
    >
      {duplicates.map(patient => (
        <DetailCard
          key={patient.id}
          title={patient.name}
          details={[...listHealthDetails(patient), ...listContactDetails(patient)]}
          isOutlined
        >
          <Button
            label={t('patients.duplicate.useExisting')}
            onPress={() => onSelect(patient.id)}
            style={styles.selectButton}
          />
        </DetailCard>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginTop: spacing.sm },
});

import { useTranslation } from 'react-i18next';

import { NumberSheet } from '../../../components/common/NumberSheet';
import { getCaseDate } from '../../../domain/cases';
import { formatNumber } from '../../../domain/numbers';
import { POUNDS_PER_KG } from '../../../domain/units';
import { useWeightConfirmation } from '../../../hooks/useWeightConfirmation';
import { useChartContext } from '../chartContext';

export function WeightSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { chart, scheduledCase, updateFields } = useChartContext();
  const confirmWeight = useWeightConfirmation();

  async function saveWeight(weightKg: number) {
    if (await confirmWeight(weightKg, scheduledCase.patient.dob, getCaseDate(scheduledCase))) {
      updateFields({ weightKg });
      onClose();
    }
  }

  return (
    <NumberSheet
      title={t('chart.fields.weightKg')}
      subtitle={t('chart.weightPurpose')}
      unit="kg"
      initialValue={chart.weightKg ?? scheduledCase.patient.weightKg}
      minimum={1}
      maximum={500}
      describeValue={weightKg => `${formatNumber(weightKg * POUNDS_PER_KG, 1)} lb`}
      onSave={saveWeight}
      onClose={onClose}
    />
  );
}

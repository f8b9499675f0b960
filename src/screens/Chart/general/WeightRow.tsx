import { useTranslation } from 'react-i18next';

import { formatWeight } from '../../../domain/weight';
import { useChartContext } from '../chartContext';
import { ChartValueRow } from '../fields/ChartValueRow';

export function WeightRow() {
  const { t } = useTranslation();
  const { chart, openSheet } = useChartContext();
  return (
    <ChartValueRow
      title={t('chart.fields.weightKg')}
      value={formatWeight(chart.weightKg)}
      onPress={() => openSheet({ name: 'weight' })}
    />
  );
}

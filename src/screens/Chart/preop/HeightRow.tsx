import { useTranslation } from 'react-i18next';

import { NumberSheet } from '../../../components/common/NumberSheet';
import { formatNumber } from '../../../domain/numbers';
import { CM_PER_INCH } from '../../../domain/units';
import { useChartContext } from '../chartContext';
import { ChartSheetRow } from '../fields/ChartSheetRow';

export function HeightRow() {
  const { t } = useTranslation();
  const { chart, updateFields } = useChartContext();
  const title = t('chart.fields.heightCm');

  return (
    <ChartSheetRow
      title={title}
      value={chart.heightCm === null ? null : `${chart.heightCm} cm`}
      renderSheet={closeSheet => (
        <NumberSheet
          title={title}
          unit="cm"
          initialValue={chart.heightCm}
          minimum={20}
          maximum={280}
          describeValue={heightCm => `${formatNumber(heightCm / CM_PER_INCH, 1)} in`}
          onSave={heightCm => {
            updateFields({ heightCm });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    />
  );
}

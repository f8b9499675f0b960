import { useTranslation } from 'react-i18next';

import { useChartContext } from '../chartContext';
import { ChartSheetRow } from '../fields/ChartSheetRow';

import { TemplateSheet } from './TemplateSheet';

export function TemplateRow() {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  return (
    <ChartSheetRow
      title={t('chart.fields.template')}
      value={chart.template?.name ?? null}
      placeholder={t('chart.templates.choose')}
      renderSheet={closeSheet => <TemplateSheet onClose={closeSheet} />}
    />
  );
}

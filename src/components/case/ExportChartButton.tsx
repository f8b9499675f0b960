import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useChartExport } from '../../hooks/useChartExport';
import { Button } from '../common/Button';

export function ExportChartButton({ chartId }: { chartId: string }) {
  const { t } = useTranslation();
  const { startExport, isExporting, progressText } = useChartExport(chartId);
  return (
    <Button
      label={progressText ?? t('send.exportPdf')}
      icon={Share}
      isLoading={isExporting}
      onPress={startExport}
    />
  );
}

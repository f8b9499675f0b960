import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useFileExport } from '../../hooks/useFileExport';
import { getChartPdfSource } from '../../services/api/exports';
import { Button } from '../common/Button';

export function ExportChartButton({ chartId }: { chartId: string }) {
  const { t } = useTranslation();
  const { exportFile, isExporting, progressText } = useFileExport();
  return (
    <Button
      label={progressText ?? t('send.exportPdf')}
      icon={Share}
      isLoading={isExporting}
      onPress={() => exportFile(getChartPdfSource(chartId))}
    />
  );
}

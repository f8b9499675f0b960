import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useChartContext } from './chartContext';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { useFileExport } from '../../hooks/useFileExport';
import { getChartPdfSource } from '../../services/api/exports';

export function ChartMenuSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, scheduledCase, isReadOnly, closeSheet } = useChartContext();
  const chartExport = useFileExport();

  function openReview() {
    closeSheet();
    navigation.navigate('SendChart', { chartId: chart.id });
  }

  return (
    <Sheet title={t('chart.menu')} subtitle={scheduledCase.patient.name} onClose={closeSheet}>
      <RowList>
        {!isReadOnly && (
          <ListRow
            leading={<IconTile icon={Send} />}
            title={t('chart.steps.review.long')}
            onPress={openReview}
          />
        )}
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={t('send.exportChart')}
          subtitle={chartExport.progressText ?? t(isReadOnly ? 'send.signedPdf' : 'send.draftPdf')}
          onPress={
            chartExport.isExporting
              ? undefined
              : () => chartExport.exportFile(getChartPdfSource(chart.id))
          }
        />
      </RowList>
    </Sheet>
  );
}

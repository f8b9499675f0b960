import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import ListClock from 'lucide-react-native/icons/list-clock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { getCaseDate } from '../../domain/cases';
import { hasLateEntries } from '../../domain/chart/history';
import { formatDate } from '../../domain/dates';
import { useChartExport, useDayExport } from '../../hooks/useChartExport';
import { useAddenda } from '../../hooks/useSubmissions';

import { useChartContext } from './chartContext';

export function ChartMenuSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chart, scheduledCase, isReadOnly, closeSheet } = useChartContext();
  const date = getCaseDate(scheduledCase);
  const chartExport = useChartExport(chart.id);
  const dayExport = useDayExport(date);

  function openScreen(name: 'SendChart' | 'Addenda' | 'ChartHistory') {
    closeSheet();
    navigation.navigate(name, { chartId: chart.id }, { pop: true });
  }

  return (
    <Sheet title={t('chart.menu')} subtitle={scheduledCase.patient.name} onClose={closeSheet}>
      <RowList>
        {isReadOnly ? (
          <AddendaRow chartId={chart.id} onPress={() => openScreen('Addenda')} />
        ) : (
          <ListRow
            leading={<IconTile icon={Send} />}
            title={t('chart.steps.review.long')}
            onPress={() => openScreen('SendChart')}
          />
        )}
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={t('send.exportChart')}
          subtitle={chartExport.progressText ?? t(isReadOnly ? 'send.signedPdf' : 'send.draftPdf')}
          onPress={chartExport.isExporting ? undefined : chartExport.startExport}
        />
        <ListRow
          leading={<IconTile icon={FolderArchive} />}
          title={t('send.exportDay')}
          subtitle={
            dayExport.progressText ?? t('send.dayZip', { date: formatDate(date, 'shortDay') })
          }
          onPress={dayExport.isExporting ? undefined : dayExport.startExport}
        />
        <ListRow
          leading={<IconTile icon={ListClock} />}
          title={t('send.history.title')}
          subtitle={t('send.history.purpose')}
          onPress={() => openScreen('ChartHistory')}
        />
      </RowList>
    </Sheet>
  );
}

function AddendaRow({ chartId, onPress }: { chartId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { data } = useAddenda(chartId);
  const isAddendumDue = !!data && hasLateEntries(data.lateEntries);
  return (
    <ListRow
      leading={<IconTile icon={FilePenLine} tone={isAddendumDue ? 'warning' : 'primary'} />}
      title={t('send.addenda.title')}
      subtitle={t(isAddendumDue ? 'send.addenda.lateNotice' : 'send.addenda.purpose')}
      value={data?.addenda.length ? String(data.addenda.length) : undefined}
      onPress={onPress}
    />
  );
}

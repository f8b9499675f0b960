import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFilterBar } from './LogFilterBar';
import { LogList } from './LogList';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Sheet } from '../../components/common/Sheet';
import { formatDateRange } from '../../domain/dateRange';
import { addDays } from '../../domain/dates';
import type { SubstanceLogFilter } from '../../domain/substances/types';
import { useFileExport } from '../../hooks/useFileExport';
import { useSubstanceDraftSync, useSubstanceLog } from '../../hooks/useSubstances';
import { useToday } from '../../hooks/useToday';
import { getSubstanceLogSource } from '../../services/api/substances';

const DEFAULT_DAY_COUNT = 30;
const EXPORT_FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

export function SubstanceLogScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState<SubstanceLogFilter>({
    firstDate: addDays(today, 1 - DEFAULT_DAY_COUNT),
    lastDate: today,
  });
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const logQuery = useSubstanceLog(filter);
  const { exportFile, isExporting, progressText } = useFileExport();
  useSubstanceDraftSync();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('substances.title')}
          subtitle={progressText}
          action={
            <IconButton
              icon={Share}
              color="primary"
              label={t('substances.log.export')}
              isLoading={isExporting}
              onPress={() => setIsExportSheetOpen(true)}
            />
          }
        />
      }
    >
      <LogFilterBar filter={filter} onChange={setFilter} />
      <QueryView query={logQuery}>
        {cases => <LogList cases={cases} onRefresh={logQuery.refetch} />}
      </QueryView>
      {isExportSheetOpen && (
        <Sheet
          title={t('substances.log.export')}
          subtitle={formatDateRange(filter, today)}
          onClose={() => setIsExportSheetOpen(false)}
        >
          <RowList>
            {EXPORT_FORMATS.map(({ format, icon }) => (
              <ListRow
                key={format}
                title={format.toUpperCase()}
                subtitle={t(`substances.log.formats.${format}`)}
                leading={<IconTile icon={icon} />}
                onPress={() => {
                  setIsExportSheetOpen(false);
                  exportFile(getSubstanceLogSource(filter, format));
                }}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/common/QueryView';
import { ReportExportButton } from '../../components/common/ReportExportButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { formatDateRange } from '../../domain/dateRange';
import { addDays } from '../../domain/dates';
import type { SubstanceLogFilter } from '../../domain/substances/types';
import { useSubstanceLog } from '../../hooks/useSubstances';
import { useToday } from '../../hooks/useToday';
import { getSubstanceLogSource } from '../../services/api/substances';

import { LogFilterBar } from './LogFilterBar';
import { LogList } from './LogList';

const DEFAULT_DAY_COUNT = 30;

export function SubstanceLogScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState<SubstanceLogFilter>({
    firstDate: addDays(today, 1 - DEFAULT_DAY_COUNT),
    lastDate: today,
  });
  const logQuery = useSubstanceLog(filter);

  const exportButton = (
    <ReportExportButton
      title={t('substances.log.export')}
      subtitle={formatDateRange(filter, today)}
      getSource={format => getSubstanceLogSource(filter, format)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('substances.title')} action={exportButton} />}>
      <LogFilterBar filter={filter} onChange={setFilter} />
      <QueryView query={logQuery}>
        {cases => <LogList cases={cases} onRefresh={logQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}

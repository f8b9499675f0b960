import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/common/QueryView';
import { ReportExportButton } from '../../components/common/ReportExportButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DateRangeMenu } from '../../components/reports/DateRangeMenu';
import { FilterBar } from '../../components/reports/FilterBar';
import { ProviderFilter } from '../../components/reports/ProviderFilter';
import { formatDateRange } from '../../domain/dateRange';
import { addDays } from '../../domain/dates';
import type { SubstanceLogFilter } from '../../domain/substances/types';
import { useSubstanceLog } from '../../hooks/useSubstances';
import { useToday } from '../../hooks/useToday';
import { getSubstanceLogSource } from '../../services/api/substances';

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
  const rangeText = formatDateRange(filter, today);

  const exportButton = (
    <ReportExportButton
      title={t('substances.log.export')}
      subtitle={rangeText}
      getSource={format => getSubstanceLogSource(filter, format)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('substances.title')} action={exportButton} />}>
      <FilterBar>
        <DateRangeMenu
          range={filter}
          valueText={rangeText}
          onChange={range => setFilter({ ...filter, ...range })}
        />
        <ProviderFilter
          selectedId={filter.providerId}
          onSelect={providerId => setFilter({ ...filter, providerId })}
        />
      </FilterBar>
      <QueryView query={logQuery}>
        {cases => <LogList cases={cases} onRefresh={logQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}

import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles, Stack } from '../../components/common/Layout';
import { buildOptions } from '../../components/common/options';
import { PullToRefresh } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SubstanceSheet } from '../../components/substances/SubstanceSheet';
import { UnsavedEntriesBanner } from '../../components/substances/UnsavedEntriesBanner';
import { filterIncompleteCases } from '../../domain/substances/lines';
import type { SubstanceCase } from '../../domain/substances/types';
import { useSubstanceDrafts } from '../../hooks/useSubstanceDrafts';

import { LogCaseCard } from './LogCaseCard';

const VIEWS = ['incomplete', 'all'] as const;

interface LogListProps {
  cases: SubstanceCase[];
  onRefresh: () => Promise<unknown>;
}

export function LogList({ cases, onRefresh }: LogListProps) {
  const { t } = useTranslation();
  const { drafts } = useSubstanceDrafts();
  const casesByView = useMemo(() => {
    const newestFirst = [...cases].reverse();
    return { all: newestFirst, incomplete: filterIncompleteCases(newestFirst) };
  }, [cases]);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    casesByView.incomplete.length > 0 ? 'incomplete' : 'all',
  );
  const [selection, setSelection] = useState<{ chartId: string; drugName: string }>();
  const openCase = cases.find(item => item.chartId === selection?.chartId);
  const openLine = openCase?.lines.find(line => line.drug.name === selection?.drugName);
  const emptyView = cases.length > 0 ? 'incomplete' : 'all';

  const viewOptions = buildOptions(VIEWS, name =>
    t(`substances.log.views.${name}`, {
      count: casesByView[name].reduce((count, item) => count + item.lines.length, 0),
    }),
  );

  return (
    <>
      <FlatList
        data={casesByView[view]}
        keyExtractor={item => item.chartId}
        contentContainerStyle={layoutStyles.scrollContent}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={
          <Stack gap="md">
            {cases.length > 0 && (
              <SegmentedControl
                label={t('substances.log.view')}
                options={viewOptions}
                value={view}
                onChange={setView}
              />
            )}
            <UnsavedEntriesBanner drafts={drafts} />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={cases.length > 0 ? ClipboardCheck : ClipboardList}
            title={t(`substances.log.empty.${emptyView}.title`)}
            message={t(`substances.log.empty.${emptyView}.message`)}
          />
        }
        renderItem={({ item }) => (
          <LogCaseCard
            logCase={item}
            drafts={drafts}
            onOpenLine={drugName => setSelection({ chartId: item.chartId, drugName })}
          />
        )}
      />
      {openCase && openLine && (
        <SubstanceSheet {...openCase} line={openLine} onClose={() => setSelection(undefined)} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { QueryView } from '../../../components/common/QueryView';
import { type KitConflict, type KitTrend, listOverlappingSessions } from '../../../domain/kits';
import { toMilliseconds } from '../../../domain/time';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';

import { ConflictingSessionsCard } from './ConflictingSessionsCard';
import type { ConnectPanelProps } from './ConnectPanel';
import { InUseActions } from './InUseActions';
import { KitPanel } from './KitPanel';
import { KitPlaceholder } from './KitPlaceholder';
import { TrendPicker } from './TrendPicker';
import { useKitConnection } from './useKitConnection';
import { useKitStart } from './useKitStart';
import { useKitTrend } from './useKitTrend';

interface InUsePanelProps extends ConnectPanelProps {
  conflict: KitConflict | null;
}

export function InUsePanel({ kit, conflict, pickedStart, onPickStart, children }: InUsePanelProps) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const showToast = useToast();
  const { chart, closeSheet } = useChartContext();
  const { clearProposedEnd } = useKitConnection(kit);
  const { start, needsBoundary, isLoading } = useKitStart(
    kit,
    pickedStart ?? conflict?.interval.start ?? null,
  );
  const interval = { start, end: conflict?.interval.end ?? Infinity };
  const { range, trendQuery } = useKitTrend(kit.id, {
    ...interval,
    start: Math.min(start, toMilliseconds(chart.anesStart ?? start)),
  });
  const isPast = interval.end !== Infinity || kit.openSession === null;
  const hasTrendPicker = needsBoundary || conflict !== null;
  const skeleton = <KitPlaceholder query={trendQuery} />;

  function dismissConflict() {
    void outbox.removeEntries(conflict?.entries ?? []);
  }

  function dismissAndClose() {
    dismissConflict();
    closeSheet();
  }

  function handleConnected() {
    clearProposedEnd();
    dismissAndClose();
    showToast({
      message: isPast ? t('kits.sessions.saved') : t('kits.connected', { kit: kit.name }),
    });
  }

  function handleCaseEnded() {
    // The next panel offers to connect from where the other case's readings end.
    onPickStart(start);
    dismissConflict();
  }

  const listConflictingSessions = (trend: KitTrend) =>
    listOverlappingSessions(trend, interval).filter(session => session.chartId !== chart.id);

  function renderSessions(trend: KitTrend) {
    return (
      <>
        {hasTrendPicker && (
          <TrendPicker
            trend={trend}
            range={range}
            selection={interval}
            edge="start"
            precedingSessions={trend.sessions.filter(session => session.chartState === 'sent')}
            onChange={onPickStart}
          />
        )}
        <ConflictingSessionsCard kit={kit} sessions={listConflictingSessions(trend)} />
      </>
    );
  }

  const actions = !isLoading && trendQuery.data && (
    <InUseActions
      kit={kit}
      interval={interval}
      sessions={listConflictingSessions(trendQuery.data)}
      isCompact={hasTrendPicker}
      onConnected={handleConnected}
      onCaseEnded={handleCaseEnded}
    />
  );

  return (
    <KitPanel
      title={t(isPast ? 'kits.inUse.pastTitle' : 'kits.inUse.title', { kit: kit.name })}
      tone="warning"
      // Below the trend, the actions would be out of view on a small phone.
      footer={hasTrendPicker && actions}
    >
      <AppText>
        {needsBoundary && !conflict
          ? t('kits.inUse.noGap')
          : t(isPast ? 'kits.inUse.pastMessage' : 'kits.inUse.message')}
      </AppText>
      {isLoading ? (
        skeleton
      ) : (
        <QueryView query={trendQuery} skeleton={skeleton}>
          {renderSessions}
        </QueryView>
      )}
      {!hasTrendPicker && actions}
      <Button label={t('kits.chartByHand')} variant="link" onPress={dismissAndClose} />
      {children}
    </KitPanel>
  );
}

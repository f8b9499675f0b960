import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { Row } from '../../../components/common/Layout';
import { QueryView } from '../../../components/common/QueryView';
import { SaveErrorBanner } from '../../../components/common/SaveErrorBanner';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { listOverlappingSessions, type TimeInterval } from '../../../domain/kits';
import { formatTime, toIsoString, toMilliseconds } from '../../../domain/time';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useKitMutation } from '../../../hooks/useKits';
import { useToast } from '../../../hooks/useToast';
import { saveKitSession } from '../../../services/api/kits';
import { useChartContext } from '../chartContext';

import { KitPanel } from './KitPanel';
import { KitPlaceholder } from './KitPlaceholder';
import { formatSessionTimes } from './sessionText';
import { TrendPicker } from './TrendPicker';
import { useKitTrend } from './useKitTrend';

export interface SessionDraft {
  id: string;
  kitId: string;
  interval: TimeInterval;
  isNew: boolean;
}

const EDGES = ['start', 'end'] as const;

/** Moves a session's start and end on the kit's trend, or attaches unassigned readings as a new one. */
export function SessionEditorPanel({ draft }: { draft: SessionDraft }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { chart, scheduledCase, timezone, closeSheet } = useChartContext();
  const [selection, setSelection] = useState(draft.interval);
  const [edge, setEdge] = useState<keyof TimeInterval>('start');
  const { range, trendQuery } = useKitTrend(draft.kitId, {
    start: Math.min(selection.start, toMilliseconds(chart.anesStart ?? Infinity)),
    end: Math.max(selection.end, toMilliseconds(chart.anesEnd ?? Infinity)),
  });
  const overlap =
    trendQuery.data &&
    listOverlappingSessions(trendQuery.data, selection).find(session => session.id !== draft.id);

  const saveMutation = useKitMutation(
    ({ start, end }: TimeInterval) =>
      saveKitSession(draft.kitId, draft.id, {
        chartId: chart.id,
        startedAt: toIsoString(start),
        endedAt: draft.isNew || end !== draft.interval.end ? toIsoString(end) : null,
      }),
    () => {
      showToast({ message: t('kits.sessions.saved') });
      closeSheet();
    },
  );

  async function removeReadings() {
    const isConfirmed = await requestConfirmation({
      title: t('kits.sessions.removeTitle'),
      message: t('kits.sessions.removeMessage', { patient: scheduledCase.patient.name }),
      confirmLabel: t('kits.sessions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveMutation.mutate({ start: draft.interval.start, end: draft.interval.start });
    }
  }

  const edgeOptions = EDGES.map(value => {
    const time =
      selection[value] === Infinity
        ? t('kits.sessions.ongoing')
        : formatTime(selection[value], timezone);
    return { value, label: t(`kits.sessions.${value}`, { time }) };
  });

  return (
    <KitPanel
      title={t(draft.isNew ? 'kits.sessions.attach' : 'kits.sessions.title')}
      footer={
        <Row>
          {!draft.isNew && (
            <Button
              label={t('kits.sessions.remove')}
              variant="dangerTinted"
              isDisabled={!trendQuery.data || saveMutation.isPending}
              onPress={removeReadings}
            />
          )}
          <Button
            label={t('common.save')}
            fill
            isLoading={saveMutation.isPending}
            isDisabled={!trendQuery.data || !!overlap}
            onPress={() => saveMutation.mutate(selection)}
          />
        </Row>
      }
    >
      <QueryView query={trendQuery} skeleton={<KitPlaceholder query={trendQuery} />}>
        {trend => (
          <>
            <AppText variant="detail" color="muted">
              {t('kits.sessions.hint')}
            </AppText>
            <SegmentedControl
              label={t('kits.sessions.edge')}
              options={edgeOptions}
              value={edge}
              onChange={setEdge}
            />
            <TrendPicker
              trend={trend}
              range={range}
              selection={selection}
              edge={edge}
              onChange={time => setSelection({ ...selection, [edge]: time })}
            />
          </>
        )}
      </QueryView>
      {overlap && (
        <FieldError
          message={t('kits.sessions.overlap', {
            patient: overlap.patientName,
            times: formatSessionTimes(overlap, timezone),
          })}
        />
      )}
      {saveMutation.error && <SaveErrorBanner error={saveMutation.error} />}
    </KitPanel>
  );
}

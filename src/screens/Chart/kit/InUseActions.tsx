import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { Button } from '../../../components/common/Button';
import { SaveErrorBanner } from '../../../components/common/SaveErrorBanner';
import type { TimeInterval, TrendSession } from '../../../domain/kits';
import { formatTime, formatTimeRange, toIsoString, toMilliseconds } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useKitMutation } from '../../../hooks/useKits';
import { useStaffNames } from '../../../hooks/useStaff';
import { connectKit, endKitCase, takeOverKit } from '../../../services/api/kits';
import { useChartContext } from '../chartContext';

import { CaptionedButton } from './KitPanel';

interface InUseActionsProps {
  kit: Kit;
  /** The readings that this chart asks for. */
  interval: TimeInterval;
  /** The other charts' sessions that overlap `interval`, in time order. */
  sessions: TrendSession[];
  onConnected: () => void;
  onCaseEnded: () => void;
}

export function InUseActions({
  kit,
  interval,
  sessions,
  onConnected,
  onCaseEnded,
}: InUseActionsProps) {
  const { t } = useTranslation();
  const { chart, scheduledCase, timezone } = useChartContext();
  const getStaffNames = useStaffNames();
  const [sessionId] = useState(() => generateId());
  const startedAt = toIsoString(interval.start);
  const endedAt = interval.end === Infinity ? null : toIsoString(interval.end);
  const [firstSession] = sessions;
  const laterSession =
    firstSession && toMilliseconds(firstSession.startedAt) > interval.start ? firstSession : null;
  const openSession =
    endedAt === null && !laterSession && firstSession?.endedAt === null ? firstSession : null;

  const takeOver = useKitMutation(
    () => takeOverKit(kit.id, { id: sessionId, chartId: chart.id, startedAt, endedAt }),
    onConnected,
  );
  const keepEarlier = useKitMutation(
    (session: TrendSession) =>
      connectKit(kit.id, { chartId: chart.id, startedAt, endedAt: session.startedAt }),
    onConnected,
  );
  const endCase = useKitMutation(
    ({ chartId }: TrendSession) => endKitCase(kit.id, { chartId, endedAt: startedAt }),
    onCaseEnded,
  );
  const error = takeOver.error ?? keepEarlier.error ?? endCase.error;
  const isDisabled = [takeOver, keepEarlier, endCase].some(mutation => mutation.isPending);
  const time = endedAt
    ? formatTimeRange(startedAt, endedAt, timezone)
    : formatTime(startedAt, timezone);

  return (
    <>
      {error && <SaveErrorBanner error={error} />}
      <CaptionedButton
        label={t('kits.inUse.takeOver')}
        caption={t('kits.readingsFrom', { time, patient: scheduledCase.patient.name })}
        isLoading={takeOver.isPending}
        isDisabled={isDisabled}
        onPress={takeOver.mutate}
      />
      {openSession && (
        <CaptionedButton
          label={t('kits.inUse.endCase')}
          caption={t('kits.inUse.endCaseDetail', { name: getStaffNames(openSession.ownerUserId) })}
          variant="outline"
          isLoading={endCase.isPending}
          isDisabled={isDisabled}
          onPress={() => endCase.mutate(openSession)}
        />
      )}
      {laterSession && (
        <Button
          label={t('kits.inUse.keepEarlier', {
            time: formatTime(laterSession.startedAt, timezone),
          })}
          variant="outline"
          isLoading={keepEarlier.isPending}
          isDisabled={isDisabled}
          onPress={() => keepEarlier.mutate(laterSession)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { Button } from '../../../components/common/Button';
import { layoutStyles, Row } from '../../../components/common/Layout';
import { SaveErrorBanner } from '../../../components/common/SaveErrorBanner';
import type { TimeInterval, TrendSession } from '../../../domain/kits';
import { formatTime, formatTimeRange, toIsoString, toMilliseconds } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useKitMutation } from '../../../hooks/useKits';
import { useStaffNames } from '../../../hooks/useStaff';
import { connectKit, endKitCase, takeOverKit } from '../../../services/api/kits';
import { useChartContext } from '../chartContext';

import { CaptionedAction } from './CaptionedAction';

interface InUseActionsProps {
  kit: Kit;
  /** The readings that this chart asks for. */
  interval: TimeInterval;
  /** The other charts' sessions that overlap `interval`, in time order. */
  sessions: TrendSession[];
  /** Puts the buttons in one row. */
  isCompact: boolean;
  onConnected: () => void;
  onCaseEnded: () => void;
}

export function InUseActions({
  kit,
  interval,
  sessions,
  isCompact,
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

  const takeOverMutation = useKitMutation(
    () => takeOverKit(kit.id, { id: sessionId, chartId: chart.id, startedAt, endedAt }),
    onConnected,
  );
  const keepEarlierMutation = useKitMutation(
    (session: TrendSession) =>
      connectKit(kit.id, { chartId: chart.id, startedAt, endedAt: session.startedAt }),
    onConnected,
  );
  const endCaseMutation = useKitMutation(
    ({ chartId }: TrendSession) => endKitCase(kit.id, { chartId, endedAt: startedAt }),
    onCaseEnded,
  );
  const mutations = [takeOverMutation, keepEarlierMutation, endCaseMutation];
  const error = mutations.find(mutation => mutation.error)?.error;
  const isDisabled = mutations.some(mutation => mutation.isPending);
  const time = endedAt
    ? formatTimeRange(startedAt, endedAt, timezone)
    : formatTime(startedAt, timezone);

  const buttonProps = { isDisabled, style: isCompact && layoutStyles.fill };
  const takeOverCaption = t('kits.readingsFrom', { time, patient: scheduledCase.patient.name });

  const takeOverButton = (
    <Button
      label={t('kits.inUse.takeOver')}
      isLoading={takeOverMutation.isPending}
      onPress={takeOverMutation.mutate}
      {...buttonProps}
    />
  );
  const endCaseButton = openSession && (
    <Button
      label={t('kits.inUse.endCase')}
      variant="outline"
      isLoading={endCaseMutation.isPending}
      onPress={() => endCaseMutation.mutate(openSession)}
      {...buttonProps}
    />
  );
  const keepEarlierButton = laterSession && (
    <Button
      label={t('kits.inUse.keepEarlier', { time: formatTime(laterSession.startedAt, timezone) })}
      variant="outline"
      isLoading={keepEarlierMutation.isPending}
      onPress={() => keepEarlierMutation.mutate(laterSession)}
      {...buttonProps}
    />
  );

  return (
    <>
      {error && <SaveErrorBanner error={error} />}
      {isCompact ? (
        <CaptionedAction caption={takeOverCaption}>
          <Row align="stretch">
            {endCaseButton}
            {keepEarlierButton}
            {takeOverButton}
          </Row>
        </CaptionedAction>
      ) : (
        <>
          <CaptionedAction caption={takeOverCaption}>{takeOverButton}</CaptionedAction>
          {openSession && (
            <CaptionedAction
              caption={t('kits.inUse.endCaseDetail', {
                name: getStaffNames(openSession.ownerUserId),
              })}
            >
              {endCaseButton}
            </CaptionedAction>
          )}
          {keepEarlierButton}
        </>
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCaseCurrent } from '../../../domain/chart/caseTimes';
import { findKitConflict, isStreaming } from '../../../domain/kits';
import { formatTime } from '../../../domain/time';
import { useKitSessions } from '../../../hooks/useKits';
import { useRejectedKitEntries } from '../../../hooks/useOutbox';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStaffNames } from '../../../hooks/useStaff';
import { getMessageForCode } from '../../../translations/errorMessages';
import { useChartContext } from '../chartContext';

import { KitNotice } from './KitNotice';
import { OwnershipPrompt, StartPrompt } from './KitPrompts';
import { useChartKit } from './useChartKit';
import { useKitLifecycle } from './useKitLifecycle';

/** Shows the most urgent thing that the chart's kit needs from the provider. */
export function KitNotices() {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const getStaffNames = useStaffNames();
  const { chart, scheduledCase, timezone, isReadOnly, openSheet } = useChartContext();
  const { kits, connectedKit, officeKit, isReachable, now } = useChartKit();
  const rejectedEntries = useRejectedKitEntries(chart.id);
  const lastSession = useKitSessions(chart.id).at(-1);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  useKitLifecycle();

  const dismissNotice = (key: string) => setDismissedKeys([...dismissedKeys, key]);
  const buildReviewAction = (name: 'kit' | 'end') => ({
    label: t('kits.review'),
    onPress: () => openSheet({ name }),
  });

  if (rejectedEntries[0]) {
    const canTakeOver = !isReadOnly && findKitConflict(rejectedEntries, chart.anesEnd) !== null;
    const retryAction = {
      label: t('common.retry'),
      onPress: () => outbox.retryEntries(rejectedEntries),
    };
    return (
      <KitNotice
        tone="danger"
        title={t('kits.notices.rejected')}
        message={getMessageForCode(rejectedEntries[0].rejectionCode ?? '')}
        action={canTakeOver ? buildReviewAction('kit') : retryAction}
        onDismiss={canTakeOver ? undefined : () => outbox.removeEntries(rejectedEntries)}
      />
    );
  }
  if (isReadOnly) {
    return null;
  }
  if (chart.proposedAnesEnd !== null) {
    const time = formatTime(chart.proposedAnesEnd, timezone);
    return (
      chart.anesEnd === null && (
        <KitNotice
          tone="warning"
          title={t('kits.notices.proposedEnd')}
          message={t('kits.notices.proposedEndDetail', { time })}
          action={buildReviewAction('end')}
        />
      )
    );
  }
  const isReconnected = connectedKit && connectedKit.openSession?.id !== lastSession?.id;
  if (lastSession?.takenAt && !isReconnected && !dismissedKeys.includes(lastSession.id)) {
    const kitName = kits.find(({ id }) => id === lastSession.kitId)?.name;
    return (
      <KitNotice
        tone="warning"
        title={t('kits.notices.taken', {
          name: getStaffNames(lastSession.takenById),
          kit: kitName,
        })}
        message={t('kits.notices.takenDetail', {
          device: lastSession.takenByDeviceName,
          time: formatTime(lastSession.takenAt, timezone),
        })}
        action={buildReviewAction('kit')}
        onDismiss={() => dismissNotice(lastSession.id)}
      />
    );
  }

  const kit = connectedKit ?? officeKit;
  const promptKey = chart.anesStart === null ? 'start' : 'ownership';
  // The patient on the monitor now is not the patient of another day's chart.
  const canPrompt = isCaseCurrent(chart, scheduledCase, now) && chart.anesEnd === null;
  if (!kit || !canPrompt || dismissedKeys.includes(promptKey)) {
    return null;
  }
  const promptProps = { kit, onDismiss: () => dismissNotice(promptKey) };
  if (chart.anesStart === null) {
    return isStreaming(kit, now) && <StartPrompt {...promptProps} />;
  }
  return (
    !connectedKit &&
    !lastSession &&
    (!isReachable || isStreaming(kit, now)) && <OwnershipPrompt {...promptProps} />
  );
}

import { useTranslation } from 'react-i18next';

import { isUsedByOtherChart } from '../../../domain/kits';
import { floorToMinute, formatTime, toIsoString } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useIsKitListCurrent } from '../../../hooks/useKits';
import { useChartContext } from '../chartContext';

import { KitNotice } from './KitNotice';
import { useKitConnection } from './useKitConnection';
import { useKitStart } from './useKitStart';

interface PromptProps {
  kit: Kit;
  onDismiss: () => void;
}

/** Offers to start anesthesia at the first reading of the kit's current signal. */
export function StartPrompt({ kit, onDismiss }: PromptProps) {
  const { t } = useTranslation();
  const { chart, timezone, updateFields, showStage, openSheet } = useChartContext();
  const { connectKit } = useKitConnection(kit);
  const { start, hasProposal, needsBoundary } = useKitStart(kit, null);
  const isInUse = isUsedByOtherChart(kit, chart.id);
  const title = t('kits.notices.start', { time: formatTime(start, timezone) });

  function startAnesthesia() {
    updateFields({ anesStart: toIsoString(floorToMinute(start)), stage: 'intraop' });
    showStage('intraop');
    if (isInUse) {
      openSheet({ name: 'kit' });
    } else {
      connectKit(start);
    }
  }

  if (needsBoundary && kit.openSession === null) {
    return (
      <KitNotice
        tone="primary"
        title={t('kits.notices.streaming', { kit: kit.name })}
        message={t('kits.notices.pickStart')}
        action={{ label: t('kits.review'), onPress: () => openSheet({ name: 'kit' }) }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    hasProposal && (
      <KitNotice
        tone="primary"
        title={title}
        message={t(isInUse ? 'kits.notices.inUse' : 'kits.notices.startDetail', { kit: kit.name })}
        action={{
          label: t('kits.notices.startAction'),
          accessibilityLabel: title,
          onPress: startAnesthesia,
        }}
        onDismiss={onDismiss}
      />
    )
  );
}

/** Says that a running case has no kit. One tap connects a free kit. */
export function OwnershipPrompt({ kit, onDismiss }: PromptProps) {
  const { t } = useTranslation();
  const { chart, openSheet } = useChartContext();
  const isReachable = useIsKitListCurrent();
  const { connectKit, hasPreviousChart } = useKitConnection(kit);
  const { start, isLoading } = useKitStart(kit, null);

  if (isReachable && isUsedByOtherChart(kit, chart.id)) {
    return (
      <KitNotice
        tone="warning"
        title={t('kits.notices.inUse', { kit: kit.name })}
        action={{ label: t('kits.review'), onPress: () => openSheet({ name: 'kit' }) }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <KitNotice
      tone="primary"
      title={t('kits.notices.notConnected', { kit: kit.name })}
      message={hasPreviousChart ? t('kits.panel.releasesPrevious') : undefined}
      action={{
        label: t('kits.connect'),
        accessibilityLabel: t('kits.panel.connectTitle', { kit: kit.name }),
        isLoading,
        onPress: () => connectKit(start),
      }}
      onDismiss={onDismiss}
    />
  );
}

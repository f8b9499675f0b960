import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnconfirmedSendBanner } from '../../components/case/UnconfirmedSendBanner';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CheckRow } from '../../components/common/CheckRow';
import { ScreenFooter } from '../../components/common/Screen';
import type { Chart } from '../../domain/chart/types';
import { type ChartReview, getAcknowledgmentKey } from '../../domain/sendPlan';
import { useCurrentUser, usePermission } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingEntries, useRejectedEntries } from '../../hooks/useOutbox';
import { useSendChart } from '../../hooks/useSendChart';
import { getErrorMessage } from '../../network/apiError';

import { useUnseenChanges } from './useUnseenChanges';

/** Returns why this device cannot send the chart now. */
function useSendDisabledReason(chartId: string, review: ChartReview | undefined) {
  const canSign = usePermission('signCharts');
  const isOnline = useIsOnline();
  const hasPendingEntries = usePendingEntries(chartId).length > 0;
  const hasRejectedEntries = useRejectedEntries(chartId).length > 0;
  if (!canSign) {
    return 'notProvider';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (hasPendingEntries) {
    return 'syncing';
  }
  if (hasRejectedEntries) {
    return 'rejectedChanges';
  }
  return review?.blockers.length ? 'incomplete' : null;
}

interface SendFooterProps {
  chart: Chart;
  /** Undefined until the review of the chart's current version has loaded. */
  review: ChartReview | undefined;
}

export function SendFooter({ chart, review }: SendFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const disabledReason = useSendDisabledReason(chart.id, review);
  const hasUnseenChanges = useUnseenChanges(chart, review !== undefined);
  const { sendChart, isSending, isUnconfirmed, error } = useSendChart(chart.id);
  const [acknowledgmentKey, setAcknowledgmentKey] = useState<string>();

  if (isUnconfirmed) {
    return (
      <ScreenFooter>
        <UnconfirmedSendBanner />
      </ScreenFooter>
    );
  }
  if (hasUnseenChanges) {
    return (
      <ScreenFooter>
        <Banner title={t('send.changed.title')} message={t('send.changed.message')} />
        <Button
          label={t('send.changed.action')}
          onPress={() => navigation.navigate('ChartHistory', { chartId: chart.id })}
        />
      </ScreenFooter>
    );
  }

  const isUnblocked = disabledReason === null && review !== undefined;
  const isAcknowledged = !!review && acknowledgmentKey === getAcknowledgmentKey(review);
  return (
    <ScreenFooter>
      {error && <Banner tone="danger" title={t('send.notSent')} message={getErrorMessage(error)} />}
      {isUnblocked && review.warnings.length > 0 && (
        <CheckRow
          label={t('send.acknowledge')}
          isChecked={isAcknowledged}
          onChange={isChecked =>
            setAcknowledgmentKey(isChecked ? getAcknowledgmentKey(review) : undefined)
          }
        />
      )}
      <AppText variant="caption" color={disabledReason ? 'warning' : 'muted'} align="center">
        {disabledReason
          ? t(`send.disabledReasons.${disabledReason}`)
          : t('send.signature', { name: displayName })}
      </AppText>
      <Button
        label={t('send.action')}
        icon={Send}
        isDisabled={!isUnblocked || (review.warnings.length > 0 && !isAcknowledged)}
        isLoading={isSending}
        onPress={() => review && sendChart(review)}
      />
    </ScreenFooter>
  );
}

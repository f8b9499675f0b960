import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseSummaryCard } from './CaseSummaryCard';
import { FindingList } from './FindingList';
import type { CaseChart } from '../../components/case/CaseChartLoader';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CheckRow } from '../../components/common/CheckRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useChartReview } from '../../hooks/useChartReview';
import { useCurrentUser, usePermission } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingEntries, useRejectedEntries } from '../../hooks/useOutbox';
import { useSendChart } from '../../hooks/useSendChart';
import { getErrorMessage } from '../../network/apiError';

/** Returns why this device cannot send the chart now, whatever the chart holds. */
function useSendObstacle(chartId: string) {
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
  return hasRejectedEntries ? 'rejectedChanges' : null;
}

export function ReviewStep({ scheduledCase, chart }: CaseChart) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const reviewQuery = useChartReview(chart);
  const obstacle = useSendObstacle(chart.id);
  const { sendChart, isSending, isUnconfirmed, error } = useSendChart(chart.id);
  // Tied to a version, so an acknowledgment never covers warnings that appeared later.
  const [acknowledgedVersion, setAcknowledgedVersion] = useState<number | null>(null);

  const review = reviewQuery.data;
  const isAcknowledged = acknowledgedVersion === chart.version;
  const isReady = review?.blockers.length === 0 && (review.warnings.length === 0 || isAcknowledged);

  const footer = (
    <ScreenFooter>
      {error && <Banner tone="danger" title={t('send.notSent')} message={getErrorMessage(error)} />}
      {isUnconfirmed ? (
        <Banner
          icon={CircleQuestionMark}
          title={t('send.unconfirmed.title')}
          message={t('send.unconfirmed.message')}
        />
      ) : (
        <>
          <AppText variant="caption" color={obstacle ? 'warning' : 'muted'} align="center">
            {obstacle
              ? t(`send.obstacles.${obstacle}`)
              : t('send.signature', { name: displayName })}
          </AppText>
          <Button
            label={t('send.action')}
            icon={Send}
            isDisabled={!isReady || obstacle !== null}
            isLoading={isSending}
            onPress={() =>
              sendChart({ version: chart.version, acknowledgeWarnings: isAcknowledged })
            }
          />
        </>
      )}
    </ScreenFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('send.title')} subtitle={scheduledCase.patient.name} />}
      footer={footer}
    >
      <QueryView query={reviewQuery}>
        {({ blockers, warnings }) => (
          <ScreenContent>
            <FindingList
              title={t('send.blockers')}
              tone="danger"
              findings={blockers}
              scheduledCase={scheduledCase}
            />
            <FindingList
              title={t('send.warnings')}
              tone="warning"
              findings={warnings}
              scheduledCase={scheduledCase}
            />
            {warnings.length > 0 && (
              <Card isList>
                <CheckRow
                  label={t('send.acknowledge')}
                  isChecked={isAcknowledged}
                  onChange={isChecked => setAcknowledgedVersion(isChecked ? chart.version : null)}
                />
              </Card>
            )}
            <CaseSummaryCard scheduledCase={scheduledCase} chart={chart} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

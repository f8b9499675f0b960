import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { BillingCard } from '../../components/billing/BillingCard';
import type { CaseChart } from '../../components/case/CaseChartLoader';
import { ExportChartButton } from '../../components/case/ExportChartButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useSendReconciliation } from '../../hooks/useSendChart';
import { useStaffNames } from '../../hooks/useStaff';

import { CaseSummaryCard } from './CaseSummaryCard';

export function SentStep({ scheduledCase, chart }: CaseChart) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffNames = useStaffNames();
  // The chart's stream can report the send before its own response arrives, or instead of it.
  useSendReconciliation(chart.id, false);

  return (
    <Screen
      header={<ScreenHeader title={t('chart.title')} subtitle={scheduledCase.patient.name} />}
      footer={
        <ScreenFooter>
          <ExportChartButton chartId={chart.id} />
          <Button
            label={t('common.done')}
            variant="outline"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </ScreenFooter>
      }
    >
      <ScreenContent>
        <EmptyState
          icon={Check}
          tone="solid"
          title={t('send.sent')}
          message={t('chart.signedBy', { name: getStaffNames(chart.sentById) })}
        />
        <BillingCard scheduledCase={scheduledCase} />
        <CaseSummaryCard scheduledCase={scheduledCase} chart={chart} />
      </ScreenContent>
    </Screen>
  );
}

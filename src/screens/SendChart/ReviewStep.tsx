import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import type { CaseChart } from '../../components/case/CaseChartLoader';
import { Banner } from '../../components/common/Banner';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useChartReview } from '../../hooks/useChartReview';

import { CaseSummaryCard } from './CaseSummaryCard';
import { FindingList } from './FindingList';
import { SendFooter } from './SendFooter';
import { TemplateDoseList } from './TemplateDoseList';

export function ReviewStep({ scheduledCase, chart }: CaseChart) {
  const { t } = useTranslation();
  const reviewQuery = useChartReview(chart);
  const currentReview = reviewQuery.data?.version === chart.version ? reviewQuery.data : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('send.title')} subtitle={scheduledCase.patient.name} />}
      footer={<SendFooter chart={chart} review={currentReview} />}
    >
      <QueryView query={reviewQuery}>
        {({ blockers, warnings }) => (
          <ScreenContent onRefresh={reviewQuery.refetch}>
            {blockers.length + warnings.length === 0 && (
              <Banner tone="success" icon={Check} title={t('send.complete')} />
            )}
            <FindingList
              title={t('send.blockers')}
              tone="danger"
              findings={blockers.filter(({ code }) => code !== 'unconfirmedDoses')}
              scheduledCase={scheduledCase}
            />
            <TemplateDoseList scheduledCase={scheduledCase} chart={chart} />
            <FindingList
              title={t('send.warnings')}
              tone="warning"
              findings={warnings}
              scheduledCase={scheduledCase}
            />
            <CaseSummaryCard scheduledCase={scheduledCase} chart={chart} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

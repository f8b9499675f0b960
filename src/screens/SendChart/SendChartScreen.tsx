import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CaseChartLoader } from '../../components/case/CaseChartLoader';

import { ReviewStep } from './ReviewStep';
import { SentStep } from './SentStep';

export function SendChartScreen({ route }: StaticScreenProps<{ chartId: string }>) {
  const { t } = useTranslation();
  return (
    <CaseChartLoader chartId={route.params.chartId} title={t('send.title')}>
      {loaded =>
        loaded.chart.state === 'sent' ? <SentStep {...loaded} /> : <ReviewStep {...loaded} />
      }
    </CaseChartLoader>
  );
}

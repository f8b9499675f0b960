import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReviewStep } from './ReviewStep';
import { SentStep } from './SentStep';
import { CaseChartLoader } from '../../components/case/CaseChartLoader';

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

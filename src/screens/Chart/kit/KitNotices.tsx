import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { formatTime } from '../../../domain/time';
import { useChartContext } from '../chartContext';

export function KitNotices() {
  const { t } = useTranslation();
  const { chart, timezone, openSheet } = useChartContext();

  if (chart.proposedAnesEnd === null || chart.anesEnd !== null) {
    return null;
  }
  return (
    <Banner
      title={t('kits.proposedEnd', { time: formatTime(chart.proposedAnesEnd, timezone) })}
      action={
        <Button label={t('kits.review')} isCompact onPress={() => openSheet({ name: 'end' })} />
      }
    />
  );
}

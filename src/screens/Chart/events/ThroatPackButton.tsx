import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { isThroatPackIn } from '../../../domain/chart/events';
import { useChartContext } from '../chartContext';

import { useAddEvent } from './useAddEvent';

/** Shown only while a throat pack is in. */
export function ThroatPackButton() {
  const { t } = useTranslation();
  const { chart, isReadOnly } = useChartContext();
  const addEvent = useAddEvent();

  if (isReadOnly || !isThroatPackIn(chart.events)) {
    return null;
  }
  return (
    <Button
      label={t('events.kinds.throatPackOut')}
      variant="warningTinted"
      onPress={() => addEvent('throatPackOut')}
    />
  );
}

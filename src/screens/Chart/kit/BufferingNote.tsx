import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { getKitState } from '../../../domain/kits';

import { useChartKit } from './useChartKit';

/** Shown on the live strip while the connected kit is offline. */
export function BufferingNote() {
  const { t } = useTranslation();
  const { connectedKit, isReachable, now } = useChartKit();

  if (!connectedKit || !isReachable || getKitState(connectedKit, now) !== 'offline') {
    return null;
  }
  return (
    <AppText variant="caption" color="attentionOnDark" isDense>
      {t('kits.status.kitOffline')}
    </AppText>
  );
}

import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { getKitState } from '../../../domain/kits';
import type { Kit } from '../../../domain/types';
import { useKits } from '../../../hooks/useKits';

import { useChartKit } from './useChartKit';

/** Says why no readings arrive: this device has no network, or the kit is offline. */
export function KitFailureBanner({ kit }: { kit: Kit }) {
  const { t } = useTranslation();
  const { connectedKit, isReachable, now } = useChartKit();
  const { refetch } = useKits();
  const retryMutation = useMutation({ mutationFn: () => refetch() });
  const retryButton = (
    <Button
      label={t('common.retry')}
      variant="warning"
      isCompact
      isLoading={retryMutation.isPending}
      onPress={retryMutation.mutate}
    />
  );

  if (!isReachable) {
    const message = t(connectedKit ? 'kits.panel.noNetworkConnected' : 'kits.panel.noNetworkFree');
    return (
      <Banner
        icon={CloudOff}
        title={t('kits.panel.noNetwork')}
        message={message}
        action={retryButton}
      />
    );
  }
  return (
    getKitState(kit, now) === 'offline' && (
      <Banner
        title={t('kits.panel.offline', { kit: kit.name })}
        message={t('kits.panel.offlineDetail')}
        action={retryButton}
      />
    )
  );
}

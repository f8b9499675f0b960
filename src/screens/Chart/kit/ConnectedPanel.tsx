import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { KitStateCard } from '../../../components/kit/KitStateCard';
import type { Kit } from '../../../domain/types';
import { useChartContext } from '../chartContext';

import { KitFailureBanner } from './KitFailureBanner';
import { KitPanel } from './KitPanel';
import { useKitConnection } from './useKitConnection';

export function ConnectedPanel({ kit, children }: { kit: Kit; children: ReactNode }) {
  const { t } = useTranslation();
  const { closeSheet } = useChartContext();
  const { releaseKit } = useKitConnection(kit);

  function releaseAndClose() {
    releaseKit();
    closeSheet();
  }

  return (
    <KitPanel
      title={t('kits.connected', { kit: kit.name })}
      footer={<Button label={t('kits.release')} variant="outline" onPress={releaseAndClose} />}
    >
      <KitFailureBanner kit={kit} />
      <KitStateCard kit={kit} />
      {children}
    </KitPanel>
  );
}

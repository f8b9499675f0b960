import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import type { Schemas } from '../../domain/types';
import { useDevices } from '../../hooks/useDevices';

import { DeviceRow } from './DeviceRow';

function renderDevice(device: Schemas['DeviceResponse']) {
  return <DeviceRow key={device.id} device={device} />;
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();

  return (
    <Screen header={<ScreenHeader title={t('settings.links.Devices')} />}>
      <QueryView query={devicesQuery}>
        {devices => (
          <ScreenContent onRefresh={devicesQuery.refetch}>
            <RowGroup title={t('security.devices.current')}>
              {devices.filter(device => device.isCurrent).map(renderDevice)}
            </RowGroup>
            {devices.every(device => device.isCurrent) ? (
              <Section title={t('security.devices.others')}>
                <Card>
                  <AppText color="muted">{t('security.devices.noOthers')}</AppText>
                </Card>
              </Section>
            ) : (
              <RowGroup title={t('security.devices.others')}>
                {devices.filter(device => !device.isCurrent).map(renderDevice)}
              </RowGroup>
            )}
            <AppText variant="detail" color="muted">
              {t('security.devices.hint')}
            </AppText>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

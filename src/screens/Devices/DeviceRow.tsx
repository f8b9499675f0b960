import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { formatDate, getDeviceTimezone, getLocalDate } from '../../domain/dates';
import { countMinutes, formatTimeAgo, MINUTE_MS } from '../../domain/time';
import type { Schemas } from '../../domain/types';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRevokeDevice } from '../../hooks/useDevices';
import { spacing } from '../../styles/metrics';

export function DeviceRow({ device }: { device: Schemas['DeviceResponse'] }) {
  const { t } = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning } = useActionRunner();
  const revokeDevice = useRevokeDevice();
  const { id, name, createdAt, lastUsedAt, isCurrent } = device;

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('security.devices.revoke.title', { name }),
      message: t('security.devices.revoke.message'),
      confirmLabel: t('security.devices.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(revokeDevice.mutateAsync(id), t('security.devices.revoke.done'));
    }
  }

  const activity =
    isCurrent || countMinutes(lastUsedAt, now) < 1
      ? t('security.devices.activeNow')
      : t('security.devices.lastActive', { timeAgo: formatTimeAgo(lastUsedAt, now) });
  const signInDate = formatDate(getLocalDate(createdAt, getDeviceTimezone()), 'shortDate');

  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={Smartphone} tone={isCurrent ? 'primary' : 'neutral'} />
      <Stack fill>
        <AppText weight="semibold">{name}</AppText>
        <Row>
          <AppText variant="detail" color="muted" style={layoutStyles.fill}>
            {t('security.devices.details', { activity, signInDate })}
          </AppText>
          {!isCurrent && (
            <Button
              label={t('security.devices.revoke.action')}
              accessibilityLabel={t('security.devices.revoke.actionNamed', { name })}
              variant="dangerTinted"
              isCompact
              isLoading={isRunning}
              onPress={confirmRevocation}
            />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

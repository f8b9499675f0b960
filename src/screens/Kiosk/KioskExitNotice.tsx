import CircleCheck from 'lucide-react-native/icons/circle-check';
import Save from 'lucide-react-native/icons/save';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Row, Stack } from '../../components/common/Layout';
import { HeaderSurface } from '../../components/common/ScreenHeader';
import { useStoreSelector } from '../../hooks/useStore';
import { spacing } from '../../styles/metrics';

/** Shown above the lock after the kiosk closes, in the language of the person who holds the device. */
export function KioskExitNotice() {
  const { t } = useTranslation();
  const kioskExit = useStoreSelector(state => state.intake.kioskExit);
  if (kioskExit === null) {
    return null;
  }
  const { language: lng, isSubmitted } = kioskExit;

  return (
    <HeaderSurface>
      <Row role="alert" gap="md" style={styles.notice}>
        <IconTile
          icon={isSubmitted ? CircleCheck : Save}
          tone={isSubmitted ? 'success' : 'primary'}
          size={48}
          isRound
        />
        <Stack fill>
          <AppText variant="heading">
            {t(isSubmitted ? 'kiosk.closed.submitted' : 'kiosk.closed.saved', { lng })}
          </AppText>
          <AppText color="muted">{t('kiosk.closed.returnDevice', { lng })}</AppText>
        </Stack>
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.lg },
});

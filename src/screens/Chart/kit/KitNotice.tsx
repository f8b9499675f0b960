import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Row, Stack } from '../../../components/common/Layout';
import { tones } from '../../../styles/colors';
import { spacing } from '../../../styles/metrics';

interface KitNoticeProps {
  title: string;
  message?: string;
  tone: 'primary' | 'warning' | 'danger';
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'isLoading' | 'onPress'>;
  onDismiss?: () => void;
}

/** A full-width notice under the dark bar. */
export function KitNotice({ title, message, tone, action, onDismiss }: KitNoticeProps) {
  const { t } = useTranslation();
  return (
    <Row
      role="alert"
      gap="xs"
      style={[
        styles.notice,
        onDismiss && styles.dismissible,
        { backgroundColor: tones[tone].background },
      ]}
    >
      <Stack fill>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </Stack>
      <Button {...action} variant={tone} isCompact />
      {onDismiss && (
        <IconButton icon={X} label={t('kits.dismiss')} color={tone} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  dismissible: { paddingRight: spacing.xs },
});

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import type { ConfirmationOptions } from '../../hooks/useConfirmation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Layout';

interface ConfirmationDialogProps {
  options: ConfirmationOptions;
  isConfirmDisabled: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  options,
  isConfirmDisabled,
  onAnswer,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    icon,
    isDestructive,
  } = options;
  const iconTone = icon ? 'primary' : 'warning';

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Modal
      isVisible
      // iOS drops a native modal that is presented while another view controller (a dialog, the
      // share sheet, the file picker) is open or closing, and React Native does not retry.
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropColor={colors.text}
      backdropOpacity={0.6}
      backdropTransitionInTiming={150}
      onBackButtonPress={() => onAnswer(false)}
    >
      <Stack
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        gap="xl"
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <IconTile
            icon={icon ?? TriangleAlert}
            tone={isDestructive ? 'danger' : iconTone}
            size={56}
            isRound
          />
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="muted" align="center">
            {message}
          </AppText>
        </ScrollView>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="outline" onPress={() => onAnswer(false)} />
        </Stack>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  question: { alignItems: 'center', gap: spacing.sm },
});

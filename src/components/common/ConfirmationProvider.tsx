import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

import { ConfirmationContext, type ConfirmationOptions } from '../../hooks/useConfirmation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Layout';

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmationProviderProps {
  /** Hides an open dialog without answering it. A native modal would be drawn above the lock screen. */
  isHidden?: boolean;
  children: ReactNode;
}

export function ConfirmationProvider({ isHidden, children }: ConfirmationProviderProps) {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback(
    (options: ConfirmationOptions) =>
      new Promise<boolean>(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && !isHidden && <ConfirmationDialog options={request} onAnswer={answerRequest} />}
    </ConfirmationContext>
  );
}

interface ConfirmationDialogProps {
  options: ConfirmationOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({ options, onAnswer }: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    icon = TriangleAlert,
    isDestructive,
  } = options;
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropColor={colors.text}
      backdropOpacity={0.6}
      backdropTransitionInTiming={150}
      onBackButtonPress={() => onAnswer(false)}
    >
      <Stack role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} isRound />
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

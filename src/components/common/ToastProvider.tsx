import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../../hooks/useRuntime';
import { ToastContext, type ToastOptions } from '../../hooks/useToast';
import { colors, shadows } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears a footer with its error line, or the tab bar with the active case's bar.
const BOTTOM_OFFSET = 112;

interface ToastProviderProps {
  /** Defers a toast and its announcement while someone other than staff may have the device. */
  isHidden?: boolean;
  children: ReactNode;
}

export function ToastProvider({ isHidden, children }: ToastProviderProps) {
  const { triggerHaptic } = usePlatform();
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (toast && !isHidden) {
      triggerHaptic(toast.isError ? 'error' : 'success');
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [isHidden, toast, triggerHaptic]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && !isHidden && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, isError, onUndo, onDismiss }: ToastOptions & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const Icon = isError ? CircleAlert : CircleCheck;
  return (
    <View style={[styles.container, { bottom }]}>
      <Row role="status" style={styles.toast}>
        <Row fill style={styles.message}>
          <Icon size={20} color={isError ? colors.attentionOnDark : colors.live} />
          <AppText variant="detail" weight="semibold" color="inverse" style={styles.messageText}>
            {message}
          </AppText>
        </Row>
        {onUndo && (
          <Touchable
            onPress={() => {
              onDismiss();
              onUndo();
            }}
            style={styles.undo}
          >
            <AppText variant="label" color="brandFaint">
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  messageText: { flex: 1 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});

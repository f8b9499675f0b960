import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationProvider } from '../components/common/ConfirmationProvider';
import { Stack } from '../components/common/Layout';
import { Logo } from '../components/common/Logo';
import { useRuntime } from '../hooks/useRuntime';
import { useStoreSelector } from '../hooks/useStore';
import { KioskExitNotice } from '../screens/Kiosk/KioskExitNotice';
import { LockScreen } from '../screens/Lock/LockScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import type { SignOutReason } from '../services/session/SessionManager';
import { colors } from '../styles/colors';

import { SignedInContent } from './SignedInContent';

interface SessionGateProps {
  signInFooter: ReactNode;
  signOutReason?: SignOutReason;
}

/** Shows sign-in or the app. The lock is drawn over the app, so unlocking returns to the same screen. */
export function SessionGate({ signInFooter, signOutReason }: SessionGateProps) {
  const { autoLock } = useRuntime();
  const status = useStoreSelector(state => state.session.status);
  const hasUser = useStoreSelector(state => state.session.user !== null);
  const isInBackground = useStoreSelector(state => state.session.isInBackground);

  /** Returns false, which leaves the touch to the view that it started on. */
  function recordTouch(): boolean {
    autoLock.recordActivity();
    return false;
  }

  return (
    <View style={styles.root}>
      {status === 'signedOut' && (
        <SignInScreen footer={signInFooter} signOutReason={signOutReason} />
      )}
      {hasUser && (
        <Stack
          fill
          // A flattened view would let a descendant's zIndex rise above the lock.
          collapsable={false}
          aria-hidden={status !== 'unlocked'}
          onStartShouldSetResponderCapture={recordTouch}
        >
          <SignedInContent isCovered={status !== 'unlocked' || isInBackground} />
        </Stack>
      )}
      {/* On resuming, the system draws the last frame before the lock can render. */}
      {status === 'unlocked' && isInBackground && (
        <Stack align="center" justify="center" style={[StyleSheet.absoluteFill, styles.root]}>
          <Logo />
        </Stack>
      )}
      {status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <KioskExitNotice />
          <ConfirmationProvider>
            <LockScreen />
          </ConfirmationProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primaryTint },
});

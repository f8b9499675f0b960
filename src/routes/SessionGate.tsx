import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RootStack } from './RootStack';
import { ConfirmationProvider } from '../components/common/ConfirmationProvider';
import { Stack } from '../components/common/Layout';
import { ToastProvider } from '../components/common/ToastProvider';
import { useStoreSelector } from '../hooks/useStore';
import { LockScreen } from '../screens/Lock/LockScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { colors } from '../styles/colors';

/** Shows sign-in or the app. The lock is drawn over the app, so unlocking returns to the same screen. */
export function SessionGate({ signInFooter }: { signInFooter: ReactNode }) {
  const status = useStoreSelector(state => state.session.status);
  const hasUser = useStoreSelector(state => state.session.user !== null);

  return (
    <View style={styles.root}>
      {status === 'signedOut' && <SignInScreen footer={signInFooter} />}
      {hasUser && (
        <Stack fill aria-hidden={status !== 'unlocked'}>
          <ConfirmationProvider>
            <ToastProvider>
              <RootStack />
            </ToastProvider>
          </ConfirmationProvider>
        </Stack>
      )}
      {status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primaryTint },
});

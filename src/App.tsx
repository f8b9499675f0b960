import './translations';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { RuntimeContext } from './hooks/useRuntime';
import { SessionGate } from './routes/SessionGate';
import type { DevicePlatform } from './services/platform';
import { createRuntime } from './services/runtime';
import type { SignOutReason } from './services/session/SessionManager';

interface AppProps {
  platform: DevicePlatform;
  apiBaseUrl: string;
  /** Extra content below the sign-in card. */
  signInFooter?: ReactNode;
}

export function App(appProps: AppProps) {
  // A new key discards every service and screen of the user who signed out.
  const [runtimeKey, setRuntimeKey] = useState(0);
  const [signOutReason, setSignOutReason] = useState<SignOutReason>();

  function replaceRuntime(reason: SignOutReason) {
    setSignOutReason(reason);
    setRuntimeKey(key => key + 1);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <RuntimeRoot
          key={runtimeKey}
          {...appProps}
          signOutReason={signOutReason}
          onSessionEnded={replaceRuntime}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface RuntimeRootProps extends AppProps {
  /** Why the previous runtime's session ended. */
  signOutReason?: SignOutReason;
  onSessionEnded: (reason: SignOutReason) => void;
}

function RuntimeRoot({
  platform,
  apiBaseUrl,
  signInFooter,
  signOutReason,
  onSessionEnded,
}: RuntimeRootProps) {
  const [runtime] = useState(() => createRuntime(platform, apiBaseUrl, onSessionEnded));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <ErrorBoundary onError={() => runtime.kiosk.close()}>
            <SessionGate signInFooter={signInFooter} signOutReason={signOutReason} />
          </ErrorBoundary>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

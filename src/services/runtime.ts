import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { DevicePlatform } from './platform';
import { configureHttpClient } from '../network/httpClient';
import { createQueryClient, createQueryPersister } from '../network/queryClient';
import { SessionManager } from './session/SessionManager';
import { UserData } from './session/UserData';
import { EncryptedCache } from './storage/EncryptedCache';
import { Outbox } from './sync/Outbox';
import { type AppStore, createAppStore } from '../shared/redux/store';

/** The stateful services of one sign-in. Signing out discards them, so nothing reaches the next user. */
export interface Runtime {
  platform: DevicePlatform;
  store: AppStore;
  queryClient: QueryClient;
  outbox: Outbox;
  session: SessionManager;
  /** Connects the services to the device and the server, and returns a function that stops them. */
  start(): () => void;
}

export function createRuntime(
  platform: DevicePlatform,
  apiBaseUrl: string,
  onSessionEnded: () => void,
): Runtime {
  const cache = new EncryptedCache(platform.cacheStorage);
  const store = createAppStore(cache);
  const persister = createQueryPersister(cache);
  const queryClient = createQueryClient(persister);
  const outbox = new Outbox(store, queryClient, persister);
  const userData = new UserData({ platform, store, cache, queryClient, persister, outbox });
  const session = new SessionManager(platform, store, userData, onSessionEnded);

  return {
    platform,
    store,
    queryClient,
    outbox,
    session,
    start() {
      configureHttpClient(apiBaseUrl, session);
      const unsubscribeFromNetwork = platform.subscribeToNetwork(isOnline =>
        onlineManager.setOnline(isOnline),
      );
      const appStateListener = AppState.addEventListener('change', state =>
        focusManager.setFocused(state === 'active'),
      );
      void session.restoreSession();
      return () => {
        unsubscribeFromNetwork();
        appStateListener.remove();
        userData.close();
      };
    },
  };
}

import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { configureHttpClient } from '../network/httpClient';
import { createQueryClient, createQueryPersister } from '../network/queryClient';
import { type AppStore, createAppStore } from '../shared/redux/store';

import { IntakeQueue } from './intake/IntakeQueue';
import { Kiosk } from './intake/Kiosk';
import type { DevicePlatform } from './platform';
import { AutoLock } from './session/AutoLock';
import { SessionManager, type SignOutReason } from './session/SessionManager';
import { UserData } from './session/UserData';
import { EncryptedCache } from './storage/EncryptedCache';
import { SubstanceDraftStore } from './storage/SubstanceDraftStore';
import { Outbox } from './sync/Outbox';

/** The stateful services of one sign-in. Signing out discards them, so nothing reaches the next user. */
export interface Runtime {
  platform: DevicePlatform;
  store: AppStore;
  queryClient: QueryClient;
  outbox: Outbox;
  intakeQueue: IntakeQueue;
  substanceDrafts: SubstanceDraftStore;
  kiosk: Kiosk;
  session: SessionManager;
  autoLock: AutoLock;
  /** Connects the services to the device and the server, and returns a function that stops them. */
  start(): () => void;
}

export function createRuntime(
  platform: DevicePlatform,
  apiBaseUrl: string,
  onSessionEnded: (reason: SignOutReason) => void,
): Runtime {
  const cache = new EncryptedCache(platform.cacheStorage);
  const store = createAppStore(cache);
  const persister = createQueryPersister(cache);
  const queryClient = createQueryClient(persister);
  const outbox = new Outbox(store, queryClient, persister);
  const intakeQueue = new IntakeQueue(platform, store, queryClient);
  const substanceDrafts = new SubstanceDraftStore(platform);
  const userData = new UserData({
    platform,
    store,
    cache,
    queryClient,
    persister,
    outbox,
    intakeQueue,
    substanceDrafts,
  });
  const session = new SessionManager(platform, store, userData, onSessionEnded);
  const autoLock = new AutoLock(platform, store, session);

  return {
    platform,
    store,
    queryClient,
    outbox,
    intakeQueue,
    substanceDrafts,
    kiosk: new Kiosk(store, session),
    session,
    autoLock,
    start() {
      configureHttpClient(apiBaseUrl, session);
      const unsubscribeFromNetwork = platform.subscribeToNetwork(isOnline =>
        onlineManager.setOnline(isOnline),
      );
      // Queries stop polling while nobody can see them, and refresh when the app is visible again.
      const unsubscribeFromStore = store.subscribe(() => {
        const { status, isInBackground } = store.getState().session;
        focusManager.setFocused(status !== 'locked' && !isInBackground);
      });
      const stopAutoLock = autoLock.start();
      void session.restoreSession();
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromStore();
        stopAutoLock();
        platform.notifier.showCaseCard(null).catch(() => {});
        userData.close();
      };
    },
  };
}

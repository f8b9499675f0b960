import type { QueryClient } from '@tanstack/react-query';
import { type Persistor, persistStore } from 'redux-persist';

import { MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/types';
import type { QueryPersister } from '../../network/queryClient';
import type { AppStore } from '../../shared/redux/store';
import type { IntakeQueue } from '../intake/IntakeQueue';
import type { DevicePlatform } from '../platform';
import type { EncryptedCache } from '../storage/EncryptedCache';
import { OutboxStore } from '../storage/OutboxStore';
import type { SubstanceDraftStore } from '../storage/SubstanceDraftStore';
import type { Outbox } from '../sync/Outbox';

const CACHE_CLEANUP_DELAY_MS = MINUTE_MS;

interface UserDataDependencies {
  platform: DevicePlatform;
  store: AppStore;
  cache: EncryptedCache;
  queryClient: QueryClient;
  persister: QueryPersister;
  outbox: Outbox;
  intakeQueue: IntakeQueue;
  substanceDrafts: SubstanceDraftStore;
}

/** Opens and closes everything that the device stores for the signed-in user. */
export class UserData {
  private persistor: Persistor | null = null;
  private cleanupTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: UserDataDependencies) {}

  async open(user: User, cacheKey: string): Promise<void> {
    const { platform, store, cache, persister, outbox, intakeQueue, substanceDrafts } =
      this.dependencies;
    if (this.persistor !== null) {
      return;
    }
    cache.open(cacheKey);
    await outbox.open(new OutboxStore(platform, user.id));
    await intakeQueue.open(user.orgId);
    await substanceDrafts.open(user.id);
    await new Promise<void>(resolve => {
      this.persistor = persistStore(store, null, resolve);
    });
    // A failed cleanup only leaves expired records until the next launch.
    this.cleanupTimer = setTimeout(
      () => persister.persisterGc().catch(() => {}),
      CACHE_CLEANUP_DELAY_MS,
    );
  }

  /** Call it after an unlock, when an expired session can be renewed. */
  resumeUploads(): void {
    void this.dependencies.outbox.flushEntries();
    void this.dependencies.intakeQueue.flushIntakes();
  }

  close(): void {
    clearTimeout(this.cleanupTimer);
    this.persistor?.pause();
    this.dependencies.outbox.close();
    this.dependencies.intakeQueue.close();
    this.dependencies.cache.close();
    this.dependencies.queryClient.clear();
  }

  /** Deletes the cache and temporary files. Outboxes and intakes stay, for the next sign-in. */
  async wipeCache(): Promise<void> {
    await this.dependencies.platform.cacheStorage.clear();
    await this.dependencies.platform.files.removeTemporaryFiles();
  }
}

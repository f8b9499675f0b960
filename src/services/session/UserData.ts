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

interface UserDataParts {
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

  constructor(private readonly parts: UserDataParts) {}

  async open(user: User, cacheKey: string): Promise<void> {
    const { platform, store, cache, persister, outbox, intakeQueue, substanceDrafts } = this.parts;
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
    void this.parts.outbox.flushEntries();
    void this.parts.intakeQueue.flushIntakes();
  }

  close(): void {
    clearTimeout(this.cleanupTimer);
    this.persistor?.pause();
    this.parts.outbox.close();
    this.parts.intakeQueue.close();
    this.parts.cache.close();
    this.parts.queryClient.clear();
  }

  /** Deletes the cache and temporary files. Outboxes and intakes stay, for the next sign-in. */
  async wipeCache(): Promise<void> {
    await this.parts.platform.cacheStorage.clear();
    await this.parts.platform.files.removeTemporaryFiles();
  }
}

import {
  type AsyncStorage,
  experimental_createQueryPersister,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../domain/time';

declare module '@tanstack/react-query' {
  interface Register {
    /** A persisted query is readable offline. Its key is stored unencrypted, so it may hold only ids and dates. */
    queryMeta: { isPersisted?: boolean };
  }
}

export type QueryPersister = ReturnType<typeof createQueryPersister>;

export function createQueryPersister(storage: AsyncStorage) {
  return experimental_createQueryPersister({
    storage,
    maxAge: 7 * DAY_MS,
    refetchOnRestore: 'always',
    filters: { predicate: query => query.meta?.isPersisted === true },
  });
}

export function createQueryClient(persister: QueryPersister): QueryClient {
  // The HTTP client owns the retry policy.
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 15 * SECOND_MS,
        gcTime: 30 * MINUTE_MS,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

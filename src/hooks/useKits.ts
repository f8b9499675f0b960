import { useQuery } from '@tanstack/react-query';

import { usePendingEntries } from './useOutbox';
import { SECOND_MS } from '../domain/time';
import type { Kit } from '../domain/types';
import { getKitsQuery } from '../services/api/kits';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useKits() {
  return useQuery({ ...getKitsQuery(), refetchInterval: POLL_INTERVAL_MS, staleTime: 0 });
}

/** Returns the kit that charts to `chartId`, counting a connect or release that is still in the outbox. */
export function useConnectedKit(chartId: string): Kit | undefined {
  const kits = useKits().data ?? [];
  const pendingRequest = usePendingEntries(chartId)
    .map(entry => entry.request)
    .filter(request => 'kitId' in request)
    .at(-1);
  if (pendingRequest) {
    return pendingRequest.kind === 'connectKit'
      ? kits.find(kit => kit.id === pendingRequest.kitId)
      : undefined;
  }
  return kits.find(kit => kit.openSession?.chartId === chartId);
}

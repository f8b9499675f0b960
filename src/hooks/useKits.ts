import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { KitSession } from '../domain/kits';
import { SECOND_MS } from '../domain/time';
import type { Kit } from '../domain/types';
import { getKitSessionsQuery, getKitSignalQuery, getKitsQuery } from '../services/api/kits';

import { useIsOnline } from './useIsOnline';
import { usePendingEntries } from './useOutbox';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useKits() {
  return useQuery({ ...getKitsQuery(), refetchInterval: POLL_INTERVAL_MS, staleTime: 0 });
}

export function useKitSessions(chartId: string): KitSession[] {
  return useQuery(getKitSessionsQuery(chartId)).data ?? [];
}

export function useKitSignal(kitId: string, chartId: string) {
  return useQuery({
    ...getKitSignalQuery(kitId, chartId),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

/** Runs `request`, then reads the kits again, also after a failure whose outcome is unknown. */
export function useKitMutation<Result, Input = void>(
  request: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request,
    onSuccess,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: getKitsQuery().queryKey });
    },
  });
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

/** False while the server cannot be reached, so that the kits shown are the cached ones. */
export function useIsKitListCurrent(): boolean {
  const { isError } = useQuery({ ...getKitsQuery(), enabled: false });
  return useIsOnline() && !isError;
}

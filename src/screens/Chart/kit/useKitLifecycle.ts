import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getKitsQuery } from '../../../services/api/kits';
import { useChartContext } from '../chartContext';

/** Checks the kit's ownership again when the chart changes, and frees the kit on leaving a sent chart. */
export function useKitLifecycle(): void {
  const queryClient = useQueryClient();
  const { id: chartId, anesStart, monitorRevision, state } = useChartContext().chart;

  // Every change to the chart's sessions, such as another device's Take over, increments `monitorRevision`.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getKitsQuery().queryKey });
  }, [anesStart, monitorRevision, queryClient, state]);

  useEffect(() => {
    if (state !== 'sent') {
      return undefined;
    }
    // The send released the kit on the server. The cache must agree even if the network has gone since.
    return () => {
      queryClient.setQueryData(getKitsQuery().queryKey, kits =>
        kits?.map(kit =>
          kit.openSession?.chartId === chartId ? { ...kit, openSession: null } : kit,
        ),
      );
    };
  }, [chartId, queryClient, state]);
}

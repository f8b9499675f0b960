import { infiniteQueryOptions } from '@tanstack/react-query';

import type { AuditQuery } from '../../domain/auditLog';

import { callApi } from './callApi';

export function getAuditEventsQuery(query: AuditQuery) {
  return infiniteQueryOptions({
    queryKey: ['auditEvents', query],
    queryFn: ({ pageParam }) =>
      callApi('get', '/audit-events', { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
  });
}

import { useInfiniteQuery } from '@tanstack/react-query';

import { type AuditFilter, buildAuditQuery } from '../domain/auditLog';
import { getAuditEventsQuery } from '../services/api/auditEvents';

export function useAuditEvents(filter: AuditFilter, timezone: string) {
  return useInfiniteQuery(getAuditEventsQuery(buildAuditQuery(filter, timezone)));
}

import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../domain/time';
import type { ScheduledCase } from '../domain/types';
import { getConsiderationsQuery } from '../services/api/considerations';

/** Polls, because an intake can arrive from another device while the considerations are open. */
export function useConsiderations({ id, patientId }: ScheduledCase) {
  return useQuery({ ...getConsiderationsQuery(id, patientId), refetchInterval: MINUTE_MS });
}

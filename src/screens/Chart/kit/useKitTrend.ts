import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { TimeInterval } from '../../../domain/kits';
import { DAY_MS, floorToMinute, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { getCurrentTime } from '../../../network/serverClock';
import { getKitTrendQuery } from '../../../services/api/kits';

const MARGIN_MS = 30 * MINUTE_MS;
// Leaves room for the marker when it is at the current time.
const FUTURE_MARGIN_MS = 4 * MINUTE_MS;
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Loads the kit's trend around the first render's `interval`, so `range` stays constant during editing. */
export function useKitTrend(kitId: string, interval: TimeInterval, enabled = true) {
  const [range] = useState<TimeInterval>(() => {
    const now = getCurrentTime();
    const start = floorToMinute(Math.min(interval.start, now)) - MARGIN_MS;
    const end = Math.min(interval.end + MARGIN_MS, now + FUTURE_MARGIN_MS, start + DAY_MS);
    return { start, end: floorToMinute(end) };
  });
  const trendQuery = useQuery({
    ...getKitTrendQuery(kitId, range),
    enabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { range, trendQuery };
}

import { useEffect, useReducer } from 'react';

import { getCurrentTime } from '../network/serverClock';

/** Returns the time by the server's clock, and re-renders on each multiple of `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setTimeout(addTick, intervalMs - (getCurrentTime() % intervalMs));
    return () => clearTimeout(timer);
  }, [intervalMs, tickCount]);

  return getCurrentTime();
}

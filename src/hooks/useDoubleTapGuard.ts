import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

/** Returns a function that is true for a tap that closely follows another, as gloves often cause. */
export function useDoubleTapGuard(): () => boolean {
  const lastTapTime = useRef(0);
  return function isDoubleTap() {
    const elapsedMs = Math.abs(Date.now() - lastTapTime.current);
    lastTapTime.current = Date.now();
    return elapsedMs < DOUBLE_TAP_MS;
  };
}

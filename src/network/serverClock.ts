const MAX_ROUND_TRIP_MS = 3000;

let clockOffsetMs = 0;

/** Returns the current time by the server's clock. Use it instead of `Date.now()`. */
export function getCurrentTime(): number {
  return Date.now() + clockOffsetMs;
}

export function getClockOffset(): number {
  return clockOffsetMs;
}

export function setClockOffset(offsetMs: number): void {
  clockOffsetMs = offsetMs;
}

/** Ignores a slow response, whose server time could be from any point of the round trip. */
export function recordServerTime(serverTime: string, requestedAt: number): void {
  const receivedAt = Date.now();
  if (receivedAt - requestedAt <= MAX_ROUND_TRIP_MS) {
    clockOffsetMs = Date.parse(serverTime) - receivedAt;
  }
}

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps a county's phones from all retrying together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}

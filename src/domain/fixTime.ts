/** GPS counts weeks in 10 bits. */
const GPS_EPOCH_MS = 1024 * 7 * 24 * 3_600_000;

/** Adds the whole GPS epochs by which a receiver with the week rollover fault dates a fix before now. */
export function correctWeekRollover(timestamp: number, now: number): number {
  return timestamp + Math.max(Math.round((now - timestamp) / GPS_EPOCH_MS), 0) * GPS_EPOCH_MS;
}

import type { Fix } from '@/device/types';
import { MAX_ARRIVAL_DISTANCE_M } from '@/domain/distance';
import { correctWeekRollover } from '@/domain/fixTime';

import type { UserContext } from './userContext';

const FIX_TIMEOUT_MS = 10_000;
/** Covers a provider that ignores its own timeout. */
const PROVIDER_GRACE_MS = 2_000;
const MAX_CURRENT_FIX_AGE_MS = 60_000;
const MAX_RECENT_FIX_AGE_MS = 10 * 60_000;

/** Both resolve to undefined without permission, without a signal, or with only an old or a poor fix. Neither prompts. */
export interface PositionReader {
  /** Waits for a fix that is good enough for the arrival check. */
  getCurrentFix: () => Promise<Fix | undefined>;
  /** Returns the last known fix at once, to mark where evidence was taken. */
  getRecentFix: () => Promise<Fix | undefined>;
}

export function createPositionReader({ device, clock }: Pick<UserContext, 'device' | 'clock'>): PositionReader {
  function readFix(timeoutMs: number): Promise<Fix | undefined> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(undefined), timeoutMs + PROVIDER_GRACE_MS);
      device.location
        .getFix(timeoutMs)
        .then(resolve, () => resolve(undefined))
        .finally(() => clearTimeout(timer));
    });
  }

  async function getFixNoOlderThan(maxAgeMs: number, timeoutMs: number): Promise<Fix | undefined> {
    const fix = (await device.location.getPermission()) === 'granted' ? await readFix(timeoutMs) : undefined;
    // A fix that can be further off than the arrival rule allows says nothing about that rule.
    if (!fix || (fix.accuracyM ?? 0) > MAX_ARRIVAL_DISTANCE_M) return undefined;
    const timestamp = correctWeekRollover(fix.timestamp, clock.getTime());
    // A satellite fix carries the true time, and a network fix the phone's own.
    const isFresh = [clock.getTime(), Date.now()].some((now) => Math.abs(now - timestamp) <= maxAgeMs);
    return isFresh ? { ...fix, timestamp } : undefined;
  }

  return {
    getCurrentFix: () => getFixNoOlderThan(MAX_CURRENT_FIX_AGE_MS, FIX_TIMEOUT_MS),
    getRecentFix: () => getFixNoOlderThan(MAX_RECENT_FIX_AGE_MS, 0),
  };
}

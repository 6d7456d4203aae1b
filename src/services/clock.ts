import type { KeyValueStorage } from '@/device/types';

import { runInBackground } from './background';
import { createCollection } from './collection';

/** The Date header has whole seconds and arrives late, so a smaller difference is noise. */
const TOLERANCE_MS = 30_000;

/** The phone's clock, corrected by the server's. Every time that the app records comes from here. */
export interface Clock {
  load: () => Promise<void>;
  getTime: () => number;
  getTimestamp: () => string;
  setServerTime: (epochMs: number) => void;
}

export function createClock(storage: KeyValueStorage): Clock {
  const stored = createCollection<number>(storage, 'clock/');
  let offsetMs = 0;
  const getTime = (): number => Date.now() + offsetMs;

  return {
    getTime,
    getTimestamp: () => new Date(getTime()).toISOString(),

    async load() {
      offsetMs = (await stored.load('offsetMs')) ?? 0;
    },

    setServerTime(epochMs) {
      if (Math.abs(epochMs - getTime()) <= TOLERANCE_MS) return;
      offsetMs = epochMs - Date.now();
      runInBackground(stored.save({ offsetMs }));
    },
  };
}

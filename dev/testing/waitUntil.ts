// Jest's fake timers replace the globals and leave these modules alone.
import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 2;

/** Resolves once condition returns a truthy value. It runs on real time, also under fake timers. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!condition()) {
    if (performance.now() > deadline) throw new Error(`condition is still false after ${TIMEOUT_MS} ms: ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

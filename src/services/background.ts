import { ApiError } from '@/api/ApiError';

/** Runs work that no screen waits for. A failed request needs no report: it is retried, and the offline banner shows. */
export function runInBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!(error instanceof ApiError)) console.warn('background work failed', error);
  });
}

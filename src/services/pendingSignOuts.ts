import { isApiFailure } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import type { Device } from '@/device/types';

import { runInBackground } from './background';
import { getBackoffDelayMs } from './backoff';
import { coalesceCalls, createTaskQueue } from './taskQueue';

/** Secure storage suits only small values. Each sign-in needs the server, so more than one token rarely waits. */
const MAX_TOKEN_COUNT = 5;

/** Ends on the server the sessions that the user has left, however long the phone has no signal. */
export interface PendingSignOuts {
  /** Resolves once the token is stored. It is used for nothing but the request that ends its session. */
  add: (token: string) => Promise<void>;
  /** Sends the stored sign-outs, and tries again until none is left. */
  send: () => void;
  stop: () => void;
}

export function createPendingSignOuts(apiUrl: string, { secureStorage, system }: Device): PendingSignOuts {
  const changeInOrder = createTaskQueue();
  let failureCount = 0;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function changeTokens(change: (tokens: string[]) => string[]): Promise<void> {
    return changeInOrder(async () =>
      secureStorage.setSignedOutTokens(change(await secureStorage.getSignedOutTokens())),
    );
  }

  async function endSession(token: string): Promise<void> {
    try {
      await createApiClient({ baseUrl: apiUrl, getToken: () => token }).post('/auth/logout');
    } catch (error) {
      if (!isApiFailure(error, 'unauthenticated')) throw error;
    }
    await changeTokens((tokens) => tokens.filter((other) => other !== token));
  }

  const endSessions = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      for (const token of await secureStorage.getSignedOutTokens()) await endSession(token);
      failureCount = 0;
    } catch (error) {
      if (!isStopped) retryTimer = setTimeout(send, getBackoffDelayMs(++failureCount));
      throw error;
    }
  });

  // A new network, or a return to the app, ends the delay early.
  const removeSystemListener = system.addListener(() => {
    if (failureCount > 0) send();
  });

  function send(): void {
    runInBackground(endSessions());
  }

  return {
    send,
    add: (token) => changeTokens((tokens) => [...tokens, token].slice(-MAX_TOKEN_COUNT)),

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      removeSystemListener();
    },
  };
}

import { useState } from 'react';

import { getFailure } from '@/api/ApiError';
import type { Failure } from '@/domain/failure';
import { formatFailure } from '@/format/failureText';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

export interface Attempt {
  /** Runs a user's action. Resolves to false if it rejects, and failureText then says why. */
  attemptAction: (action: () => Promise<unknown>) => Promise<boolean>;
  failureText?: string;
}

export function useAttempt(): Attempt {
  const [failure, setFailure] = useState<Failure>();
  const isOffline = useAppSelector(selectIsOffline);
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    // "No connection" stops being true when the server answers again.
    if (!isOffline && failure?.code === 'unreachable') setFailure(undefined);
  }

  async function attemptAction(action: () => Promise<unknown>): Promise<boolean> {
    setFailure(undefined);
    try {
      await action();
      return true;
    } catch (error) {
      setFailure(getFailure(error));
      return false;
    }
  }

  return { attemptAction, failureText: failure && formatFailure(failure) };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getFailure } from '@/api/ApiError';
import type { Failure } from '@/domain/outbox/item';

export interface Load<Result> {
  /** True until the current load function first settles. */
  isLoading: boolean;
  result?: Result;
  failure?: Failure;
  reload: () => Promise<void>;
}

/** Runs load, which must be memoized, whenever it changes and whenever the screen gains focus. */
export function useLoad<Result>(load: () => Promise<Result>): Load<Result> {
  const [settled, setSettled] = useState<{ load: unknown; result?: Result; failure?: Failure }>();
  const runCountRef = useRef(0);

  const reload = useCallback(async () => {
    const runNumber = ++runCountRef.current;
    const outcome = await load().then(
      (result) => ({ result }),
      (error: unknown) => ({ failure: getFailure(error) }),
    );
    if (runNumber !== runCountRef.current) return;
    // A reload that fails keeps the earlier result on the screen.
    setSettled((earlier) =>
      earlier?.load === load && earlier.result && 'failure' in outcome ? earlier : { load, ...outcome },
    );
  }, [load]);

  useFocusEffect(useCallback(() => void reload(), [reload]));

  if (settled?.load !== load) return { isLoading: true, reload };
  return { isLoading: false, result: settled.result, failure: settled.failure, reload };
}

import { useCallback, useMemo } from 'react';

import { searchTraces } from '@/domain/traceSearch';
import { type Load, useLoad } from '@/screens/shared/useLoad';
import { useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Trace, TraceQuery } from '@/types/api';

interface Traces {
  traces: Trace[];
  hasMore: boolean;
  load: Load<unknown>;
}

/** The cases come from the cache, so that they stay current and work offline. query must be memoized. */
export function useTraces(query: TraceQuery): Traces {
  const { api, caseCache } = useUserServices();
  const cases = useAppSelector(selectCases);
  const load = useLoad(
    useCallback(async () => {
      const list = await api.traceCases(query);
      await caseCache.storeCases(list.items.map((trace) => trace.case));
      return list;
    }, [api, caseCache, query]),
  );
  const { result } = load;

  const traces = useMemo(
    () =>
      result?.items.map((trace) => ({ ...trace, case: cases.find(({ id }) => id === trace.case.id) ?? trace.case })) ??
      searchTraces(cases, query).map((record) => ({ case: record })),
    [cases, query, result],
  );
  return { traces, hasMore: result?.hasMore ?? false, load };
}

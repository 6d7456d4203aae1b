import { useMemo } from 'react';

import { searchRefusedTags, searchTraces } from '@/domain/traceSearch';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { RefusedTag, Trace, TraceQuery } from '@/types/api';

interface Traces {
  traces: Trace[];
  refusedTags: RefusedTag[];
  hasMore: boolean;
  load: Read<unknown>;
}

/** The cases come from the cache, so that they stay current and work offline. */
export function useTraces(query: TraceQuery): Traces {
  const cases = useAppSelector(selectCases);
  const load = useRead(reads.traceCases, query);
  const { result } = load;

  const traces = useMemo(
    () =>
      result?.items.map((trace) => ({ ...trace, case: cases.find(({ id }) => id === trace.case.id) ?? trace.case })) ??
      searchTraces(cases, query).map((record) => ({ case: record })),
    [cases, query, result],
  );
  const refusedTags = useMemo(
    () => (result ? (result.refusedTags ?? []) : searchRefusedTags(cases, query)),
    [cases, query, result],
  );
  return { traces, refusedTags, hasMore: result?.hasMore ?? false, load };
}

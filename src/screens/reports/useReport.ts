import { useState } from 'react';

import { useNow } from '@/components/NowContext';
import { getRecentDays } from '@/domain/dateRange';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import type { DatedReport } from '@/services/reports';
import { useUser } from '@/services/ServicesContext';
import type { Region, ReportQuery } from '@/types/api';
import type { DateRange } from '@/types/ranges';

/** A number of days that ends today, or a range of the user's own. */
export type Period = number | DateRange;

interface ReportState {
  /** From the user's own region down to the chosen one. */
  scopePath: Region[];
  setScopePath: (path: Region[]) => void;
  period: Period;
  setPeriod: (period: Period) => void;
  query: ReportQuery;
  load: Read<DatedReport>;
}

export function useReport(): ReportState {
  const user = useUser();
  const now = useNow();
  const [scopePath, setScopePath] = useState(user.regionPath.slice(-1));
  const [period, setPeriod] = useState<Period>(7);
  const scope = scopePath.at(-1)?.id;
  const { from, to } = typeof period === 'number' ? getRecentDays(period, now) : period;
  const query = { scope, from, to };
  const load = useRead(reads.getReport, query);
  return { scopePath, setScopePath, period, setPeriod, query, load };
}

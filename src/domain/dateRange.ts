import { UTCDate } from '@date-fns/utc';
import { addDays, differenceInCalendarDays, format } from 'date-fns';

import type { DateRange, TimeRange } from '@/types/ranges';

import { toBusinessClock } from './businessTime';

const DATE_PATTERN = 'yyyy-MM-dd';

export function toBusinessDate(instant: string | number): string {
  return format(toBusinessClock(instant), DATE_PATTERN);
}

function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(new UTCDate(date), dayCount), DATE_PATTERN);
}

/** The range of dayCount days that ends today. */
export function getRecentDays(dayCount: number, now: number): DateRange {
  const to = toBusinessDate(now);
  return { from: addDaysToDate(to, 1 - dayCount), to };
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(new UTCDate(to), new UTCDate(from)) + 1;
}

/** The first instant of a business day. */
export function getDayStart(date: string): string {
  return `${date}T00:00:00+08:00`;
}

export function toTimeRange({ from, to }: DateRange): TimeRange {
  return { from: getDayStart(from), to: `${to}T23:59:59+08:00` };
}

export function toDateRange({ from, to }: TimeRange): DateRange {
  return { from: toBusinessDate(from), to: toBusinessDate(to) };
}

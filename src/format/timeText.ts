import { format, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';

import { countBusinessDaysAgo, toBusinessClock } from '@/domain/businessTime';
import { getDayStart } from '@/domain/dateRange';
import { getLanguage, i18n, type Language } from '@/i18n';
import type { DateRange, TimeRange } from '@/types/ranges';

import { joinDetails } from './listText';

const locales: Record<Language, Locale> = { en: enGB, zh: zhCN };

export function formatPattern(instant: string | number, pattern: string): string {
  return format(toBusinessClock(instant), pattern, { locale: locales[getLanguage()] });
}

function formatNearDay(instant: string, now: number): string | undefined {
  return [i18n.t('time.today'), i18n.t('time.yesterday')][countBusinessDaysAgo(instant, now)];
}

export function formatDate(instant: string, now: number): string {
  const isThisYear = toBusinessClock(instant).getFullYear() === toBusinessClock(now).getFullYear();
  return formatPattern(instant, i18n.t(isThisYear ? 'time.datePattern' : 'time.dateWithYearPattern'));
}

/** "10:36" */
export function formatClockTime(instant: string): string {
  return formatPattern(instant, 'HH:mm');
}

/** "Today", "Yesterday" or "8 Jan" */
export function formatDay(instant: string, now: number): string {
  return formatNearDay(instant, now) ?? formatDate(instant, now);
}

/** "Today · Sun 10 Jan" or "Fri 8 Jan" */
export function formatDayHeading(instant: string, now: number): string {
  const date = i18n.t('time.weekdayAndDate', {
    weekday: formatPattern(instant, 'EEE'),
    date: formatDate(instant, now),
  });
  return joinDetails(formatNearDay(instant, now), date);
}

/** "Today, 10:36" */
export function formatDayAndTime(instant: string, now: number): string {
  return i18n.t('time.dayAndTime', { day: formatDay(instant, now), time: formatClockTime(instant) });
}

/** "10:36" today, and "8 Jan, 10:36" on another day */
export function formatTime(instant: string, now: number): string {
  return countBusinessDaysAgo(instant, now) === 0 ? formatClockTime(instant) : formatDayAndTime(instant, now);
}

/** "10:36–12:05" today, and "8 Jan, 22:10–9 Jan, 06:30" across two other days */
export function formatTimeRange({ from, to }: TimeRange, now: number): string {
  const isOneDay = countBusinessDaysAgo(from, now) === countBusinessDaysAgo(to, now);
  return `${formatTime(from, now)}–${isOneDay ? formatClockTime(to) : formatDayAndTime(to, now)}`;
}

/** A duration in its largest whole unit: 35 and "min", or 2 and "h". */
export function splitDuration(durationMs: number): { value: number; unit: string } {
  const minutes = Math.max(0, Math.floor(durationMs / 60_000));
  if (minutes < 60) return { value: minutes, unit: i18n.t('time.minuteUnit') };
  if (minutes < 48 * 60) return { value: Math.floor(minutes / 60), unit: i18n.t('time.hourUnit') };
  return { value: Math.floor(minutes / (24 * 60)), unit: i18n.t('time.dayUnit') };
}

/** "14 min" or "3 h 20 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / 60_000);
  if (totalMinutes < 60) return `${totalMinutes} ${i18n.t('time.minuteUnit')}`;
  return i18n.t('time.hoursAndMinutes', { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 });
}

/** "Yesterday" or "4 Jan – 10 Jan" */
export function formatDateRange({ from, to }: DateRange, now: number): string {
  return from === to
    ? formatDay(getDayStart(from), now)
    : [from, to].map((date) => formatDate(getDayStart(date), now)).join(' – ');
}

/** "6 min ago" */
export function formatAge(instant: string, now: number): string {
  const duration = splitDuration(now - Date.parse(instant));
  return duration.value === 0 ? i18n.t('time.justNow') : i18n.t('time.ago', duration);
}

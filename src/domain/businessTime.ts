import { UTCDate } from '@date-fns/utc';
import { addHours, differenceInCalendarDays } from 'date-fns';

const BUSINESS_UTC_OFFSET_HOURS = 8;

/** Returns a date whose fields read as the wall clock in UTC+8, whatever the phone's time zone. */
export function toBusinessClock(instant: string | number): UTCDate {
  return addHours(new UTCDate(instant), BUSINESS_UTC_OFFSET_HOURS);
}

/** Returns 0 for an instant on the business day of now, 1 for the day before, and so on. */
export function countBusinessDaysAgo(instant: string | number, now: number): number {
  return differenceInCalendarDays(toBusinessClock(now), toBusinessClock(instant));
}

/** Business days as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** RFC 3339 times, both inclusive. */
export interface TimeRange {
  from: string;
  to: string;
}

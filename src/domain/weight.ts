/** Weights are compared in whole hundredths of a kilogram, because binary fractions misjudge a value exactly at a limit. */
export function toHundredths(weightKg: number): number {
  return Math.round(weightKg * 100);
}

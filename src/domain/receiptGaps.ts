const MAX_WEIGHT_GAP_PERCENT = 10;

/** Compares whole hundredths of a kilogram, because binary fractions misjudge a gap of exactly 10%. */
export function hasWeightGap(inspectedKg: number, receivedKg: number): boolean {
  const inspected = Math.round(inspectedKg * 100);
  const received = Math.round(receivedKg * 100);
  return Math.abs(received - inspected) * 100 > inspected * MAX_WEIGHT_GAP_PERCENT;
}

export function getWeightGapPercent(inspectedKg: number, receivedKg: number): number {
  return (Math.abs(receivedKg - inspectedKg) / inspectedKg) * 100;
}

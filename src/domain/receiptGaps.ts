import { toHundredths } from './weight';

const MAX_WEIGHT_GAP_PERCENT = 10;

export function hasWeightGap(inspectedKg: number, receivedKg: number): boolean {
  const inspected = toHundredths(inspectedKg);
  const received = toHundredths(receivedKg);
  return Math.abs(received - inspected) * 100 > inspected * MAX_WEIGHT_GAP_PERCENT;
}

export function getWeightGapPercent(inspectedKg: number, receivedKg: number): number {
  return (Math.abs(receivedKg - inspectedKg) / inspectedKg) * 100;
}

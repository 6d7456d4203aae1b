import type { CaseQuery, ReportFigures } from '@/types/api';

export const KILOGRAMS_PER_TONNE = 1000;
export const BASES = ['reported', 'inspected', 'received'] as const;

/** Whose count and weight the report shows: the farmer's, the collector's or the plant's. */
export type Basis = (typeof BASES)[number];

/** Opens the list of the cases behind a figure. */
export type OpenCaseList = (title: string, filter: CaseQuery) => void;

export interface Quantities {
  caseCount: number;
  head: number;
  weightKg: number;
}

export function getQuantities(figures: ReportFigures, basis: Basis): Quantities {
  return { caseCount: figures.caseCount, head: figures[`${basis}Head`], weightKg: figures[`${basis}WeightKg`] };
}

/** Returns the decimals for a column of tonnes: as many as its total has room for, down to the kilogram. */
export function getTonneDecimalCount(totalWeightKg: number): number {
  const totalTonnes = totalWeightKg / KILOGRAMS_PER_TONNE;
  if (totalTonnes < 100) return 3;
  return totalTonnes < 1000 ? 2 : 1;
}

export function formatTonnes(weightKg: number, decimalCount = 1): string {
  const format = new Intl.NumberFormat('en', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return format.format(weightKg / KILOGRAMS_PER_TONNE);
}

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

/** One decimal, or three for a weight that would round to nothing. */
export function formatTonnes(weightKg: number): string {
  const maximumFractionDigits = weightKg < 100 ? 3 : 1;
  return new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits }).format(
    weightKg / KILOGRAMS_PER_TONNE,
  );
}

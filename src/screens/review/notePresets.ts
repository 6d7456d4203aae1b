import { i18n } from '@/i18n';
import type { review } from '@/i18n/sections';
import type { Anomaly, AnomalyType, Outcome } from '@/types/api';

type PresetName = keyof typeof review.en.notes;

const REJECTIONS: PresetName[] = ['enforcement', 'falseRecord', 'unexplained'];

/** The usual honest explanations of each type. */
const explanationsByType: Partial<Record<AnomalyType, PresetName[]>> = {
  weight_gap: ['scale', 'slip'],
  head_gap: ['slip'],
  tag_duplicate: ['slip'],
  unissued_tag: ['slip'],
  tag_similar: ['animals'],
  photo_reuse: ['animals'],
  edited_after_collection: ['slip'],
  implausible_weight: ['slip'],
  size_class_mismatch: ['slip'],
  species_mismatch: ['slip'],
  route_gap: ['signal'],
  plant_unconfirmed: ['signal'],
  late_delivery: ['delay'],
  unexplained_stop: ['yard', 'errand'],
};

export function listNotePresets({ type }: Anomaly, outcome: Outcome): string[] {
  const names: PresetName[] =
    outcome === 'rejected' ? REJECTIONS : ['checked', ...(explanationsByType[type] ?? ['keeper' as const])];
  return names.map((name) => i18n.t(`review.notes.${name}`));
}

import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { formatAnomalyDetail, formatAnomalyTitle } from '@/format/anomalyText';
import { formatTime } from '@/format/timeText';
import { getAnomalyStyle } from '@/screens/shared/AnomalyNotice';
import type { Anomaly, AnomalyType } from '@/types/api';

import { EditedValues, KeeperAndStaff, ReportedSpecies } from './changes';
import { TrackMap } from './maps';
import { OtherCaseRow } from './OtherCaseRow';
import { PhotoPair, UnreadablePhoto } from './photos';
import { HeadBars, TransitBars, WeightBars, WeightPerHeadBars } from './quantities';
import { MismatchedTags, RefusedTag, SimilarTags, UnissuedTags, WrongSpeciesTags } from './tags';
import { Chronology } from './times';
import type { EvidenceProps } from './types';

type Evidence = ComponentType<EvidenceProps>[];

const evidenceByType: Record<AnomalyType, Evidence> = {
  weight_gap: [WeightBars],
  head_gap: [HeadBars],
  implausible_weight: [WeightPerHeadBars],
  size_class_mismatch: [WeightPerHeadBars],
  tag_mismatch: [MismatchedTags],
  tag_duplicate: [RefusedTag],
  unissued_tag: [UnissuedTags],
  tag_similar: [SimilarTags],
  species_mismatch: [WrongSpeciesTags],
  photo_reuse: [PhotoPair],
  photo_unreadable: [UnreadablePhoto],
  route_gap: [TrackMap],
  mock_location: [TrackMap],
  site_unconfirmed: [TrackMap],
  plant_unconfirmed: [TrackMap],
  unexplained_stop: [TrackMap],
  late_delivery: [TransitBars, Chronology],
  time_conflict: [Chronology],
  cancelled_after_inspection: [Chronology],
  uncollected_load: [Chronology],
  duplicate_collection: [Chronology],
  edited_after_collection: [EditedValues],
  conflict_of_interest: [KeeperAndStaff],
  // A flag is about the whole case, whose essentials and photos follow.
  manual_flag: [],
};

/** These causes call for other evidence than the rest of their type. */
const evidenceByCause: Partial<Record<NonNullable<Anomaly['figures']['cause']>, Evidence>> = {
  too_fast: [TrackMap],
  two_places: [TrackMap],
  untagged_species: [ReportedSpecies],
  fewer_collected: [HeadBars],
};

/** An anomaly in words, above the evidence of its own kind. */
export function EvidenceCard({ anomaly, record }: EvidenceProps): ReactNode {
  const now = useNow();
  const { type, figures, otherCaseId } = anomaly;
  const { icon, tone } = getAnomalyStyle(anomaly);
  const evidence = (figures.cause && evidenceByCause[figures.cause]) ?? evidenceByType[type];

  return (
    <Card>
      <View className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <IconCircle name={icon} tone={tone} />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {formatAnomalyTitle(anomaly)}
            </Text>
            <Text variant="caption" color="secondary">
              {formatTime(anomaly.createdAt, now)}
            </Text>
          </View>
        </View>
        {/* The sentence of a tag mismatch only lists the same tags. */}
        {type !== 'tag_mismatch' && <Text>{formatAnomalyDetail(anomaly)}</Text>}
        {evidence.map((Part, index) => (
          <Part key={index} anomaly={anomaly} record={record} />
        ))}
      </View>
      {otherCaseId && <OtherCaseRow caseId={otherCaseId} caseNo={anomaly.otherCaseNo} />}
    </Card>
  );
}

import type { ReactNode } from 'react';

import { speciesIcons } from '@/components/caseIcons';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getLatestLoad } from '@/domain/caseFacts';
import { formatAnimals, formatCaseNo, formatRegion } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatWeight } from '@/format/numberText';
import type { Case } from '@/types/api';

import { EpidemicMark } from './EpidemicMark';

/** A case as a part of a vehicle's load. */
export function LoadRow({
  record,
  onPress,
  children,
}: {
  record: Case;
  onPress?: () => void;
  children?: ReactNode;
}): ReactNode {
  const load = getLatestLoad(record);
  return (
    <Row
      className="py-3"
      leading={<IconCircle name={speciesIcons[load.species]} />}
      title={formatAnimals(load)}
      titleSuffix={formatRegion(record.village)}
      trailing={<Text variant="bodyStrong">{formatWeight(load.weightKg)}</Text>}
      onPress={onPress}
    >
      <Text variant="caption" color="secondary">
        {joinDetails(formatCaseNo(record), record.township && formatRegion(record.township))}
      </Text>
      <EpidemicMark record={record} />
      {children}
    </Row>
  );
}

import type { ReactNode } from 'react';

import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { formatPhones } from '@/format/farmText';
import type { Farm } from '@/types/api';

import { useFarmVillage } from './useFarmVillage';

interface FarmRowProps {
  farm: Farm;
  onPress?: () => void;
  /** Further lines. */
  children?: ReactNode;
}

export function FarmRow({ farm, onPress, children }: FarmRowProps): ReactNode {
  const lines = [useFarmVillage(farm).text, formatPhones(farm.phones), farm.registrationNo];
  return (
    <Row
      leading={<IconCircle name={farm.kind === 'commercial' ? 'warehouse' : 'barn'} />}
      title={farm.keeperName}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    >
      {children}
    </Row>
  );
}

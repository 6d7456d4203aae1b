import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/device/map/types';
import { measureDistanceM } from '@/domain/distance';
import { formatDistance } from '@/format/numberText';
import { MapPreview } from '@/screens/shared/TiledMap';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';

export function CaseMap({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { result: fix } = useRead(reads.getRecentFix, undefined);
  const center = { lat: record.lat, lng: record.lng };
  const markers: MapMarker[] = [{ kind: 'pin', ...center }];
  if (fix && record.collectorId === user.id) {
    markers.push({
      kind: 'user',
      lat: fix.lat,
      lng: fix.lng,
      label: t('map.you', { distance: formatDistance(measureDistanceM(fix, center)) }),
    });
  }

  return <MapPreview height={128} viewpoint={{ center, zoom: 15 }} markers={markers} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useDevice } from '@/device/DeviceContext';
import { listValidPhotos } from '@/domain/caseFacts';
import { countPhotos } from '@/domain/collectRequirements';
import { MissingPhotoTile, PhotoTile, PhotoTileGrid } from '@/screens/photos/PhotoTiles';
import { useCamera } from '@/screens/photos/useCamera';
import type { CameraPhotoKind, Case } from '@/types/api';

const REQUIRED_KINDS: CameraPhotoKind[] = ['carcass', 'site'];
const KINDS: CameraPhotoKind[] = [...REQUIRED_KINDS, 'tag'];

export function InspectionPhotos({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const photos = listValidPhotos(record).filter(({ kind }) => KINDS.some((shown) => shown === kind));
  const missingKinds = REQUIRED_KINDS.filter((kind) => countPhotos(record, kind) === 0);
  const { openCamera, isBlocked, cameraModal } = useCamera({
    caseId: record.id,
    kinds: KINDS,
    missingKinds,
  });

  return (
    <Section
      title={t('photos.title')}
      subtitle={t('inspection.photoRule')}
      accessory={
        <Button
          isCompact
          variant="outline"
          icon="camera-outline"
          label={t('photos.take')}
          onPress={() => openCamera(missingKinds[0] ?? 'carcass')}
        />
      }
    >
      {isBlocked && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t('permissions.camera.blockedTitle')}
          message={t('permissions.camera.consequence')}
        >
          <Button isCompact variant="outline" label={t('permissions.openSettings')} onPress={links.openSettings} />
        </Notice>
      )}
      <PhotoTileGrid>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} />
        ))}
        {missingKinds.map((kind) => (
          <MissingPhotoTile key={kind} kind={kind} onPress={() => openCamera(kind)} />
        ))}
      </PhotoTileGrid>
      {cameraModal}
    </Section>
  );
}

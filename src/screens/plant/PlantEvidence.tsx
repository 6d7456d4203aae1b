import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { listValidPhotos } from '@/domain/caseFacts';
import { PhotoTile, PhotoTileGrid } from '@/screens/photos/PhotoTiles';
import { useCamera } from '@/screens/photos/useCamera';
import type { Case } from '@/types/api';

/** What the operator may add before the receipt closes the case. */
export function PlantEvidence({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openCamera, cameraModal } = useCamera({ caseId: record.id, kinds: ['receipt'] });
  const photos = listValidPhotos(record).filter(({ kind }) => kind === 'receipt');
  const params = { caseId: record.id };

  return (
    <FieldFrame label={t('receipt.optional')}>
      <View className="gap-2">
        {photos.length > 0 && (
          <PhotoTileGrid>
            {photos.map((photo) => (
              <PhotoTile key={photo.id} photo={photo} />
            ))}
          </PhotoTileGrid>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="tint"
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => openCamera('receipt')}
            className="grow"
          />
          <Button
            isCompact
            variant="tint"
            icon="spray-bottle"
            label={t('disinfection.title')}
            onPress={() => navigation.navigate('Disinfection', params)}
            className="grow"
          />
          <Button
            isCompact
            variant="tint"
            icon="clipboard-text-outline"
            label={t('receipt.viewCase')}
            onPress={() => navigation.navigate('CaseDetail', params)}
            className="grow"
          />
        </View>
      </View>
      {cameraModal}
    </FieldFrame>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { ErrorHint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useDevice } from '@/device/DeviceContext';
import { shortenRegionName } from '@/domain/regionNames';
import { buildRouteLink, MAP_APPS, type MapApp } from '@/domain/routeLinks';
import type { Case } from '@/types/api';

interface RouteButtonProps {
  record: Pick<Case, 'lat' | 'lng' | 'village'>;
  className?: string;
}

export function RouteButton({ record, className }: RouteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [dialog, setDialog] = useState<{ missingApp?: MapApp }>();

  async function openRoute(app: MapApp): Promise<void> {
    const isOpened = await links.openUrl(
      buildRouteLink(app, Platform.OS === 'ios', record, shortenRegionName(record.village.name)),
    );
    setDialog(isOpened ? undefined : { missingApp: app });
  }

  return (
    <>
      <Button
        isCompact
        variant="tint"
        icon="directions"
        label={t('map.route')}
        onPress={() => setDialog({})}
        className={className}
      />
      {dialog && (
        <Dialog title={t('map.routeTitle')} onClose={() => setDialog(undefined)}>
          <RowCard>
            {MAP_APPS.map((app) => (
              <Row
                key={app}
                leading={<IconCircle name="navigation-variant" tone="brand" />}
                title={t(`map.app.${app}`)}
                onPress={() => openRoute(app)}
              />
            ))}
          </RowCard>
          <ErrorHint text={dialog.missingApp && t('map.appMissing', { app: t(`map.app.${dialog.missingApp}`) })} />
        </Dialog>
      )}
    </>
  );
}

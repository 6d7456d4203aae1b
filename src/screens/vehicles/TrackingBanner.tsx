import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { Dialog } from '@/components/Dialog';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { useDevice } from '@/device/DeviceContext';
import { formatTime } from '@/format/timeText';
import { usePermission } from '@/screens/shared/usePermission';
import { runInBackground } from '@/services/background';
import { useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectTracking } from '@/store/tracking';

/** Tells a collector that their position is shared, or that it should be and is not. */
export function TrackingBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, interruption } = useAppSelector(selectTracking);
  if (status === 'off') return null;
  return (
    <View className="mx-4 mb-2">
      {status === 'sharing' && !interruption ? (
        <View className="items-center rounded-full bg-info-tint px-3 py-1">
          <InlineStatus icon="map-marker-path" tone="info" label={t('tracking.sharing')} />
        </View>
      ) : (
        <TrackingWarning />
      )}
    </View>
  );
}

/** Shows only while tracking needs the collector's help, and leads to the fix. */
export function TrackingWarning(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { links } = useDevice();
  const { tracking } = useUserServices();
  const { status, interruption } = useAppSelector(selectTracking);
  const { status: permission, ensurePermission, permissionModal } = usePermission('backgroundLocation');
  const [isExplaining, setIsExplaining] = useState(false);
  if (status === 'off' || (status === 'sharing' && !interruption)) return null;

  async function offerFix(): Promise<void> {
    if (permission === 'granted') setIsExplaining(true);
    else if (await ensurePermission()) await tracking.refresh();
  }

  function closeExplanation(): void {
    setIsExplaining(false);
    runInBackground(tracking.dismissInterruption());
  }

  const times = status === 'sharing' &&
    interruption && { from: formatTime(interruption.from, now), to: formatTime(interruption.to, now) };
  return (
    <>
      <Row
        className="rounded-3xl bg-warning-tint"
        leading={<IconCircle isOutlined name="map-marker-off-outline" tone="warning" />}
        title={t(times ? 'tracking.interrupted' : 'tracking.unavailable')}
        subtitle={times ? t('tracking.interruptedDetail', times) : t('tracking.unavailableDetail')}
        subtitleColor="warning"
        onPress={offerFix}
      />
      {permissionModal}
      {isExplaining && (
        <Dialog
          icon="battery-alert-variant-outline"
          tone="warning"
          title={t('tracking.batteryTitle')}
          message={t(Platform.OS === 'ios' ? 'tracking.batteryIos' : 'tracking.batteryAndroid')}
          closeLabel={t('tracking.understood')}
          confirmation={{
            label: t('permissions.openSettings'),
            onPress: () => links.openSettings().then(closeExplanation),
          }}
          onClose={closeExplanation}
        />
      )}
    </>
  );
}

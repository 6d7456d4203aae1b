import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { getPosition } from '@/domain/distance';
import { formatPhone } from '@/domain/phone';
import { formatPhones } from '@/format/farmText';
import { RouteButton } from '@/screens/cases/detail/RouteButton';
import { CaseSyncStatus } from '@/screens/shared/CaseSyncStatus';
import { useDialer } from '@/screens/shared/useDialer';
import { useAppSelector } from '@/store/hooks';
import { selectSyncState } from '@/store/outbox';
import type { Farm } from '@/types/api';

import { OtherNames } from './FarmResults';
import { useFarmVillage } from './useFarmVillage';

export function KeeperCard({ farm }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  const { dialPhone, dialerDialog } = useDialer();
  const { names } = useFarmVillage(farm);
  const syncState = useAppSelector((state) => selectSyncState(state, farm.id));
  const [isChoosingPhone, setIsChoosingPhone] = useState(false);
  const [mainPhone, ...otherPhones] = farm.phones;
  const pin = getPosition(farm);
  const callLabel = t('caseDetail.callPerson', { name: farm.keeperName });

  function callPhone(phone: string): Promise<void> {
    setIsChoosingPhone(false);
    return dialPhone(phone);
  }

  return (
    <Card className="pt-1">
      <Row
        leading={<IconCircle name="account-outline" />}
        title={farm.keeperName}
        titleSuffix={t(`farms.kind.${farm.kind}`)}
        subtitle={formatPhones(farm.phones) ?? t('farms.noPhone')}
      >
        <OtherNames farm={farm} />
        {farm.isPinConfirmed ? (
          <InlineStatus icon="map-marker-check" tone="success" label={t('farms.pinConfirmed')} />
        ) : (
          <InlineStatus
            icon="map-marker-question-outline"
            tone="neutral"
            label={t(pin ? 'farms.pinUnconfirmed' : 'farms.noPin')}
          />
        )}
        {syncState && <CaseSyncStatus state={syncState} />}
      </Row>
      {(mainPhone !== undefined || pin !== undefined) && (
        <View className="flex-row gap-2 px-3 pb-3">
          {mainPhone !== undefined && (
            <Button
              isCompact
              variant="tint"
              icon="phone"
              label={t('common.call')}
              accessibilityLabel={callLabel}
              onPress={() => (otherPhones.length > 0 ? setIsChoosingPhone(true) : dialPhone(mainPhone))}
              className="flex-1"
            />
          )}
          {pin && names && <RouteButton record={{ ...pin, ...names }} className="flex-1" />}
        </View>
      )}
      {isChoosingPhone && (
        <Dialog title={callLabel} onClose={() => setIsChoosingPhone(false)}>
          <RowCard>
            {farm.phones.map((phone) => (
              <Row
                key={phone}
                leading={<IconCircle name="phone" tone="brand" />}
                title={formatPhone(phone)}
                onPress={() => callPhone(phone)}
              />
            ))}
          </RowCard>
        </Dialog>
      )}
      {dialerDialog}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { sumLoads } from '@/domain/caseFacts';
import { formatNumber, formatWeight } from '@/format/numberText';
import { formatTime } from '@/format/timeText';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { LoadRow } from '@/screens/shared/LoadRow';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectServerCopies } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';
import { buildMoveWrite } from '@/writes/kinds/moves';

import { getReceiptDraftKey } from './receiptDraft';
import type { VehicleLoad } from './useArrivals';

export function VehicleLoadCard({ load: { cases, isAtPlant, latestAt } }: { load: VehicleLoad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { clock } = useServices();
  const { outbox } = useUserServices();
  const serverCopies = useAppSelector(selectServerCopies);
  const drafts = useAppSelector(selectDrafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const { vehiclePlate: plate, collectorName } = cases[0] ?? {};
  const { head, weightKg } = sumLoads(cases);

  async function confirmArrival(): Promise<void> {
    for (const record of cases) {
      await outbox.add(record.id, buildMoveWrite(record, { toStatus: 'delivered', at: clock.getTimestamp() }));
    }
  }

  return (
    <>
      <RowCard>
        <View className="gap-1 bg-mist p-3">
          <View className="flex-row items-center gap-2">
            <Icon name="truck" />
            <Text role="heading" variant="bodyStrong" className="flex-1">
              {plate}
            </Text>
            {isAtPlant ? (
              <Badge icon="factory" tone="success" label={t('arrivals.atPlant')} />
            ) : (
              <Badge icon="navigation" tone="info" label={t('arrivals.onTheWay')} />
            )}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" color="secondary">
              {collectorName} ·{' '}
              {t(isAtPlant ? 'arrivals.arrivedAt' : 'arrivals.lastPickupAt', { time: formatTime(latestAt, now) })}
            </Text>
            <Text variant="caption" color="secondary">
              {formatNumber(head)} {t('terms.mixedHeadUnit')} · {formatWeight(weightKg)}
            </Text>
          </View>
        </View>
        {cases.map((record) => (
          <LoadRow
            key={record.id}
            record={record}
            onPress={() => navigation.navigate('Receipt', { caseId: record.id })}
          >
            {getReceiptDraftKey(record.id, serverCopies, drafts) in drafts && (
              <InlineStatus icon="pencil-outline" tone="info" label={t('arrivals.draftReady')} />
            )}
          </LoadRow>
        ))}
        {!isAtPlant && (
          <Button
            isCompact
            variant="tint"
            icon="check"
            label={t('arrivals.confirmArrival')}
            onPress={() => setIsConfirming(true)}
            className="m-2"
          />
        )}
      </RowCard>
      {isConfirming && (
        <ConfirmationDialog
          icon="truck"
          title={t('arrivals.confirmArrivalQuestion', { plate })}
          message={t('arrivals.confirmArrivalDetail', { count: cases.length })}
          confirmLabel={t('common.confirm')}
          onConfirm={confirmArrival}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

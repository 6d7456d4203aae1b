import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { TotalsCard } from '@/components/TotalsCard';
import { getNextStep } from '@/domain/caseAccess';
import { sumLoads } from '@/domain/caseFacts';
import { formatNumber } from '@/format/numberText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { LoadRow } from '@/screens/shared/LoadRow';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, User } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { buildMoveWrite, toMovePosition } from '@/writes/kinds/moves';

function canDeliver(user: User, record: Case): boolean {
  return getNextStep(user, record) === 'deliver';
}

export function DeliverScreen({ route }: ScreenProps<'Deliver'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('deliver.title')} isAllowed={canDeliver}>
      {(record) => <DeliverForm record={record} />}
    </CaseLoader>
  );
}

function DeliverForm({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { clock } = useServices();
  const { outbox, position } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const showSaveToast = useSaveToast();
  const { plants } = useAppSelector(selectReference);
  const otherCases = useAppSelector(selectCases).filter(
    (other) => other.id !== record.id && other.vehicleId === record.vehicleId && canDeliver(user, other),
  );
  const [isWholeVehicle, setIsWholeVehicle] = useState(true);
  const [chosenPlantId, setChosenPlantId] = useState(record.plantId);
  const plant = plants.find(({ id }) => id === chosenPlantId) ?? plants[0];
  // This case goes last, because delivering it closes the screen.
  const deliveredCases = [...(isWholeVehicle ? otherCases : []), record];
  const { head, weightKg } = sumLoads(deliveredCases);

  async function deliverCases(): Promise<void> {
    const handover = { at: clock.getTimestamp(), plantId: plant?.id, ...toMovePosition(await position.getRecentFix()) };
    const itemIds: string[] = [];
    for (const delivered of deliveredCases) {
      const names = { plantName: plant?.name ?? delivered.plantName };
      itemIds.push(
        ...(await outbox.add(delivered.id, buildMoveWrite(delivered, { toStatus: 'delivered', ...handover }, names))),
      );
    }
    showSaveToast(itemIds, t('deliver.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('deliver.title')} subtitle={record.vehiclePlate} />}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button
            icon="factory"
            label={t('deliver.confirm', { count: deliveredCases.length })}
            onPress={() => attemptAction(deliverCases)}
          />
        </>
      }
    >
      <TotalsCard
        totals={[
          { icon: 'clipboard-text-outline', label: t('deliver.cases'), value: String(deliveredCases.length) },
          { icon: 'paw', label: t('deliver.animals'), value: formatNumber(head), unit: t('terms.mixedHeadUnit') },
          { icon: 'weight', label: t('deliver.weight'), value: formatNumber(weightKg), unit: t('terms.kg') },
        ]}
      />
      {otherCases.length > 0 && (
        <FieldFrame label={t('deliver.scope')}>
          <View role="radiogroup" aria-label={t('deliver.scope')} className="flex-row gap-2">
            <Chip
              hasCheckMark
              label={t('deliver.wholeVehicle')}
              isSelected={isWholeVehicle}
              onPress={() => setIsWholeVehicle(true)}
              className="flex-1"
            />
            <Chip
              hasCheckMark
              label={t('deliver.oneCase')}
              isSelected={!isWholeVehicle}
              onPress={() => setIsWholeVehicle(false)}
              className="flex-1"
            />
          </View>
        </FieldFrame>
      )}
      <FieldFrame label={t('deliver.load')}>
        <RowCard>
          {deliveredCases.map((delivered) => (
            <LoadRow key={delivered.id} record={delivered} />
          ))}
        </RowCard>
      </FieldFrame>
      <FieldFrame
        label={t('terms.field.plantId')}
        errorText={plant || record.plantId ? undefined : t('deliver.noPlant')}
      >
        <RowCard>
          {plants.map(({ id, name }) => (
            <Row
              key={id}
              leading={<IconCircle name="factory" />}
              title={name}
              isSelected={id === plant?.id}
              onPress={() => setChosenPlantId(id)}
            />
          ))}
        </RowCard>
      </FieldFrame>
    </Screen>
  );
}

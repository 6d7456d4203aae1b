import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { BottomPanel } from '@/components/ToastLayout';
import type { ShownVehicle } from '@/domain/vehicleStatus';
import { formatAnimals, formatRegion } from '@/format/caseText';
import { formatFailure } from '@/format/failureText';
import { EpidemicMark } from '@/screens/shared/EpidemicMark';
import { useDialer } from '@/screens/shared/useDialer';
import type { Read } from '@/screens/shared/useRead';

import { formatDriverAndAge, formatVehicleStatus, vehicleStyles } from './vehicleText';

interface VehicleSheetProps {
  vehicle: ShownVehicle;
  casesRead: Read<unknown>;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, casesRead, onClose }: VehicleSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { dialPhone, dialerDialog } = useDialer();
  const { driverPhone, driverName, currentCases } = vehicle;

  return (
    <BottomPanel className="max-h-[58%] gap-3 rounded-t-3xl border-t border-border bg-white px-4 pb-3 pt-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" variant="title">
              {vehicle.plate}
            </Text>
            <Badge {...vehicleStyles[vehicle.status]} label={formatVehicleStatus(vehicle)} />
          </View>
          <Text variant="caption" color="secondary">
            {formatDriverAndAge(vehicle, now)}
          </Text>
        </View>
        {driverPhone !== undefined && (
          <IconButton
            icon="phone"
            color="brand"
            background="brand-tint"
            accessibilityLabel={t('caseDetail.callPerson', { name: driverName })}
            onPress={() => dialPhone(driverPhone)}
          />
        )}
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView>
        {currentCases.length === 0 ? (
          <EmptyCases casesRead={casesRead} />
        ) : (
          <RowCard>
            {currentCases.map((entry) => (
              <Row
                key={entry.id}
                leading={<Icon name={speciesIcons[entry.species]} size={24} />}
                title={formatRegion(entry.village)}
                subtitle={[formatAnimals(entry), entry.township && formatRegion(entry.township)]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={<StatusBadge status={entry.status} />}
                onPress={() => navigation.navigate('CaseDetail', { caseId: entry.id })}
              >
                <EpidemicMark record={entry} />
              </Row>
            ))}
          </RowCard>
        )}
      </ScrollView>
      <Button
        icon="play"
        label={t('vehicles.playback')}
        onPress={() => navigation.navigate('Playback', { vehicleId: vehicle.id })}
      />
      {dialerDialog}
    </BottomPanel>
  );
}

function EmptyCases({ casesRead }: { casesRead: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (casesRead.isLoading) return <Skeleton rowCount={1} />;
  if (!casesRead.failure) return <Hint text={t('vehicles.noCases')} />;
  return (
    <Notice
      tone="danger"
      icon="cloud-alert-outline"
      title={t('vehicles.casesFailed')}
      message={formatFailure(casesRead.failure)}
      action={<Button isCompact variant="outline" label={t('common.retry')} onPress={casesRead.reload} />}
    />
  );
}

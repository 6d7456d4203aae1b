import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { RowCard } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { useField } from '@/components/fields/useField';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { findCurrentVehicle } from '@/domain/currentVehicle';
import { isWithCollector } from '@/domain/transitions';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';

import type { Assignment } from './useAssignForm';

interface CollectorFieldProps {
  control: Control<Assignment>;
  onSelect: (collectorId: string) => void;
}

export function CollectorField({ control, onSelect }: CollectorFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('terms.field.collectorId');
  const { value, onChange, focusRef, errorText } = useField<string, Assignment, Assignment>({
    control,
    name: 'collectorId',
    label,
  });
  const { collectors, vehicles } = useAppSelector(selectReference);
  // The phone holds every open case of the county, so these counts are live and include unsent assignments.
  const activeCases = useAppSelector(selectCases).filter(({ status }) => isWithCollector(status));

  return (
    <FieldFrame label={label} errorText={errorText} focusRef={focusRef}>
      <RowCard>
        {collectors.map(({ id, name }) => {
          const count = activeCases.filter(({ collectorId }) => collectorId === id).length;
          return (
            <Row
              key={id}
              leading={<Avatar name={name} size={40} />}
              title={name}
              subtitle={findCurrentVehicle(vehicles, activeCases, id)?.plate ?? t('assign.noVehicle')}
              trailing={
                count > 0 ? (
                  <Badge icon="clipboard-text-outline" tone="neutral" label={t('assign.openCases', { count })} />
                ) : (
                  <Badge icon="check" tone="success" label={t('assign.noOpenCases')} />
                )
              }
              isSelected={id === value}
              onPress={() => {
                onChange(id);
                onSelect(id);
              }}
            />
          );
        })}
      </RowCard>
    </FieldFrame>
  );
}

export function VehicleField({ control }: { control: Control<Assignment> }): ReactNode {
  const { t } = useTranslation();
  const label = t('terms.field.vehicleId');
  const { value, onChange, focusRef, errorText } = useField<string, Assignment, Assignment>({
    control,
    name: 'vehicleId',
    label,
  });
  const { collectors, vehicles } = useAppSelector(selectReference);

  return (
    <FieldFrame label={label} errorText={errorText} focusRef={focusRef}>
      <RowCard>
        {vehicles.map(({ id, plate, driverUserId }) => {
          const driver = collectors.find((collector) => collector.id === driverUserId);
          return (
            <Row
              key={id}
              leading={<IconCircle name="truck" />}
              title={plate}
              subtitle={driver ? t('assign.driver', { name: driver.name }) : t('assign.noDriver')}
              isSelected={id === value}
              onPress={() => onChange(id)}
            />
          );
        })}
      </RowCard>
    </FieldFrame>
  );
}

import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { ReasonField } from '@/components/fields/ReasonField';
import { useField } from '@/components/fields/useField';
import { Header } from '@/components/Header';
import { ErrorHint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { canReassign, getNextStep } from '@/domain/caseAccess';
import { isWithCollector } from '@/domain/transitions';
import { formatCaseSummary } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { useLoad } from '@/screens/shared/useLoad';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, User } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { type Assignment, useAssignForm } from './useAssignForm';

function canAssign(user: User, record: Case): boolean {
  const step = getNextStep(user, record);
  return step === 'assign' || step === 'take' || canReassign(user, record);
}

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('assign.title')} isAllowed={canAssign}>
      {(record) => <AssignForm record={record} />}
    </CaseLoader>
  );
}

function AssignForm({ record: currentRecord }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  // The assignment applies to the case as the user saw it. If it changes meanwhile, the server reports the conflict.
  const [record] = useState(currentRecord);
  const { form, failureText, submit } = useAssignForm(record);
  const { collectors, vehicles } = useAppSelector(selectReference);
  const download = useLoad(useUserServices().referenceCache.refreshLists);
  const isReassignment = record.status !== 'new';
  const canChooseCollector = user.role === 'dispatcher' && record.status !== 'collected';
  const titleKey = canChooseCollector ? (isReassignment ? 'reassignTitle' : 'title') : 'vehicleTitle';
  const header = <Header title={t(`assign.${titleKey}`)} subtitle={formatCaseSummary(record)} />;

  if (collectors.length === 0 || vehicles.length === 0) {
    return (
      <Screen header={header}>
        {download.isLoading && <Skeleton />}
        {download.failure && <ErrorState failure={download.failure} onRetry={download.reload} />}
        {!download.isLoading && !download.failure && (
          <EmptyState title={t('assign.empty')} message={t('assign.emptyHint')} />
        )}
      </Screen>
    );
  }

  function selectVehicleOf(collectorId: string): void {
    const vehicle = vehicles.find(({ driverUserId }) => driverUserId === collectorId);
    form.setValue('vehicleId', vehicle?.id ?? '', { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorHint text={failureText} />
          <Button label={t(isReassignment ? 'common.saveChanges' : 'assign.confirm')} onPress={submit} />
        </>
      }
    >
      {canChooseCollector && <CollectorField control={form.control} onSelect={selectVehicleOf} />}
      <VehicleField control={form.control} />
      {isReassignment && (
        <ReasonField
          control={form.control}
          name="reason"
          label={t('common.reason')}
          suggestions={Object.values(t('assign.reasons', { returnObjects: true }))}
        />
      )}
    </Screen>
  );
}

function CollectorField({
  control,
  onSelect,
}: {
  control: Control<Assignment>;
  onSelect: (collectorId: string) => void;
}): ReactNode {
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
              subtitle={vehicles.find(({ driverUserId }) => driverUserId === id)?.plate ?? t('assign.noVehicle')}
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

function VehicleField({ control }: { control: Control<Assignment> }): ReactNode {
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

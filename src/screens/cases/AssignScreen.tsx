import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ReasonField } from '@/components/fields/ReasonField';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { canReassign, getNextStep } from '@/domain/caseAccess';
import { findCurrentVehicle } from '@/domain/currentVehicle';
import { formatCaseSummary } from '@/format/caseText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { FormScreen } from '@/screens/shared/FormScreen';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, User } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { CollectorField, VehicleField } from './AssignFields';
import { useAssignForm } from './useAssignForm';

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
  const draftForm = useAssignForm(record);
  const { form } = draftForm;
  const { collectors, vehicles } = useAppSelector(selectReference);
  const cases = useAppSelector(selectCases);
  const download = useRead(reads.refreshLists, undefined);
  const isReassignment = record.status !== 'new';
  const canChooseCollector = user.role === 'dispatcher' && record.status !== 'collected';
  const titleKey = canChooseCollector ? (isReassignment ? 'reassignTitle' : 'title') : 'vehicleTitle';
  const header = { title: t(`assign.${titleKey}`), subtitle: formatCaseSummary(record) };

  if (collectors.length === 0 || vehicles.length === 0) {
    return (
      <Screen header={<Header {...header} />}>
        {download.isLoading && <Skeleton />}
        {download.failure && <ErrorState failure={download.failure} onRetry={download.reload} />}
        {!download.isLoading && !download.failure && (
          <EmptyState title={t('assign.empty')} message={t('assign.emptyHint')} />
        )}
      </Screen>
    );
  }

  function selectVehicleOf(collectorId: string): void {
    const vehicle = findCurrentVehicle(vehicles, cases, collectorId);
    form.setValue('vehicleId', vehicle?.id ?? '', { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <FormScreen
      {...header}
      saveLabel={t(isReassignment ? 'common.saveChanges' : 'assign.confirm')}
      draftForm={draftForm}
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
    </FormScreen>
  );
}

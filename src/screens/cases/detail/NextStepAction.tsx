import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorHint } from '@/components/Hint';
import type { CaseStep } from '@/domain/caseAccess';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUser } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectOwnVehicle } from '@/store/reference';
import type { Case } from '@/types/api';

import { useAssignCase } from '../useAssignForm';
import { ArriveAction } from './ArriveAction';
import { CollectAction } from './CollectAction';

/** The case's main action for the signed-in user. */
export function NextStepAction({ record, step }: { record: Case; step: CaseStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { caseId: record.id };
  switch (step) {
    case 'assign':
      return (
        <Button
          icon="account-arrow-right"
          label={t('assign.title')}
          onPress={() => navigation.navigate('Assign', params)}
        />
      );
    case 'take':
      return <TakeAction record={record} />;
    case 'arrive':
      return <ArriveAction record={record} />;
    case 'collect':
      return <CollectAction record={record} />;
    case 'deliver':
      return (
        <Button icon="factory" label={t('caseDetail.deliver')} onPress={() => navigation.navigate('Deliver', params)} />
      );
    case 'receive':
      return (
        <Button icon="scale" label={t('caseDetail.receive')} onPress={() => navigation.navigate('Receipt', params)} />
      );
  }
}

function TakeAction({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const assignCase = useAssignCase(record);
  const { attemptAction, failureText } = useAttempt();
  const ownVehicle = useAppSelector(selectOwnVehicle);

  async function takeCase(): Promise<void> {
    if (ownVehicle) await assignCase({ collectorId: user.id, vehicleId: ownVehicle.id, reason: '' });
    else navigation.navigate('Assign', { caseId: record.id });
  }

  return (
    <>
      <ErrorHint text={failureText} />
      <Button icon="account-arrow-right" label={t('assign.take')} onPress={() => attemptAction(takeCase)} />
    </>
  );
}

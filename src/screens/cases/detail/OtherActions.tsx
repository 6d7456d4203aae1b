import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { canCancel, canEditCase, canReassign } from '@/domain/caseAccess';
import { buildDraftKey } from '@/domain/drafts';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import { buildMoveWrite } from '@/writes/kinds/moves';

/** Edit, reassign and cancel, as far as the user may. */
export function OtherActions({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { clock } = useServices();
  const { outbox } = useUserServices();
  // The case on screen when the dialog opened. If the collector moves on meanwhile, the server reports the conflict.
  const [caseToCancel, setCaseToCancel] = useState<Case>();
  const params = { caseId: record.id };
  if (!canEditCase(user, record)) return null;

  function cancelCase(seenCase: Case, reason: string): Promise<unknown> {
    return outbox.add(record.id, buildMoveWrite(seenCase, { toStatus: 'cancelled', at: clock.getTimestamp(), reason }));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        variant="outline"
        icon="pencil-outline"
        label={t('caseDetail.edit')}
        onPress={() => navigation.navigate('EditCase', params)}
        className="grow"
      />
      {canReassign(user, record) && (
        <Button
          isCompact
          variant="outline"
          icon="swap-horizontal"
          label={t(record.status === 'collected' ? 'caseDetail.changeVehicle' : 'assign.reassignTitle')}
          onPress={() => navigation.navigate('Assign', params)}
          className="grow"
        />
      )}
      {canCancel(user, record) && (
        <Button
          isCompact
          variant="dangerTint"
          icon="cancel"
          label={t('caseDetail.cancel')}
          onPress={() => setCaseToCancel(record)}
          className="grow"
        />
      )}
      {caseToCancel && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', record.id, 'cancellation')}
          icon="cancel"
          tone="danger"
          title={t('caseDetail.cancelQuestion')}
          message={t('caseDetail.cancelDetail')}
          suggestions={Object.values(t('caseDetail.cancelReasons', { returnObjects: true }))}
          confirmLabel={t('caseDetail.cancel')}
          closeLabel={t('caseDetail.keep')}
          onConfirm={(reason) => cancelCase(caseToCancel, reason)}
          onClose={() => setCaseToCancel(undefined)}
        />
      )}
    </View>
  );
}

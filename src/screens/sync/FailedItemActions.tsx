import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorHint } from '@/components/Hint';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import { getTargetId, type OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';
import { listDependentItems } from '@/writes/ordering';

export function FailedItemActions({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const dependentCount = useAppSelector(
    (state) => listDependentItems(selectSubjectItems(state, item.subject.id), [item]).length,
  );
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { fixScreen, formatLabel } = getKind(item.write);
  // Each screen reads the parameters that it has.
  const fixParams = {
    caseId: item.subject.id,
    farmId: item.subject.id,
    disinfectionId: getTargetId(item),
    anomalyId: getTargetId(item),
  };
  const discardDetails = [
    t('sync.discardDetail', { title: formatLabel(item.write) }),
    dependentCount > 0 && t('sync.discardDependents', { count: dependentCount }),
  ];

  return (
    <View className="gap-2 px-3 pb-3">
      <ErrorHint text={failureText} />
      <View className="flex-row gap-2">
        {fixScreen && (
          <Button
            isCompact
            variant="outline"
            label={t('sync.fix')}
            onPress={() => navigation.dispatch(CommonActions.navigate(fixScreen, fixParams))}
            className="grow"
          />
        )}
        <Button
          isCompact
          variant="outline"
          label={t('common.retry')}
          onPress={() => attemptAction(() => outbox.retry(item.id))}
          className="grow"
        />
        <Button
          isCompact
          variant="dangerTint"
          label={t('sync.discard')}
          onPress={() => setIsDiscarding(true)}
          className="grow"
        />
      </View>
      {isDiscarding && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('sync.discardQuestion')}
          message={discardDetails.filter(Boolean).join(' ')}
          confirmLabel={t('sync.discard')}
          onConfirm={() => outbox.discard(item.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

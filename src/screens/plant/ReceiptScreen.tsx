import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { getLoad, listValidTags } from '@/domain/caseFacts';
import type { Failure } from '@/domain/failure';
import { listSizeGroups } from '@/domain/sizeClasses';
import { formatCaseNo, formatVillage } from '@/format/caseText';
import { formatTime } from '@/format/timeText';
import { EpidemicMark } from '@/screens/shared/EpidemicMark';
import { FormScreen } from '@/screens/shared/FormScreen';
import { buildLoadTotals } from '@/screens/shared/loadTotals';
import { SizeGroupList } from '@/screens/shared/SizeGroupList';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useCase } from '@/screens/shared/useCase';
import { selectServerCopies } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { PlantEvidence } from './PlantEvidence';
import { ReceiptConfirmation } from './ReceiptConfirmation';
import { getReceivedCaseId, isReceivable } from './receiptDraft';
import { ReceivedLoadFields } from './ReceivedLoadFields';
import { RescannedTagsField } from './RescannedTagsField';
import { DISPOSAL_METHODS, type ReceiptOutput, useReceiptForm } from './useReceiptForm';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const { record, load } = useCase(caseId);
  const isFocused = useIsFocused();
  const receivedCaseId = useAppSelector((state) =>
    record ? getReceivedCaseId(record, selectServerCopies(state)) : caseId,
  );
  const isDisposed = record?.status === 'disposed';

  useEffect(() => {
    if (!isFocused) return;
    if (receivedCaseId !== caseId) navigation.setParams({ caseId: receivedCaseId });
    else if (isDisposed) navigation.replace('CaseDetail', { caseId });
  }, [caseId, receivedCaseId, isDisposed, isFocused, navigation]);

  if (!record && load.isLoading) {
    return (
      <Screen header={<Header title={t('receipt.title')} />}>
        <Skeleton hasTotals rowCount={3} />
      </Screen>
    );
  }
  return <ReceiptForm key={caseId} caseId={caseId} record={record} failure={load.failure} />;
}

interface ReceiptFormProps {
  caseId: string;
  record?: Case;
  /** Why the case could not be fetched. */
  failure?: Failure;
}

function ReceiptForm({ caseId, record, failure }: ReceiptFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftForm = useReceiptForm(caseId, record);
  const { control, handleSubmit, trigger } = draftForm.form;
  const draftAttempt = useAttempt();
  const [unconfirmedValues, setUnconfirmedValues] = useState<ReceiptOutput>();
  const expectedCase = isReceivable(record) || record?.status === 'disposed' ? record : undefined;

  /** A draft needs its head count and weight, which are all that tells one unknown load from another. */
  async function keepWeighedDraft(): Promise<void> {
    if (!(await trigger(['receivedHead', 'receivedWeightKg'], { shouldFocus: true }))) return;
    await draftAttempt.attemptAction(() => draftForm.keepDraft().then(navigation.goBack));
  }

  const mainAction = expectedCase
    ? { submitForm: handleSubmit(setUnconfirmedValues) }
    : {
        submitForm: keepWeighedDraft,
        failureText: draftAttempt.failureText,
      };

  return (
    <FormScreen
      title={t('receipt.title')}
      subtitle={record && `${formatCaseNo(record)} · ${formatVillage(record.village)}`}
      saveLabel={t(expectedCase ? 'receipt.confirm' : 'receipt.keepDraft')}
      draftForm={{ ...draftForm, ...mainAction }}
    >
      {expectedCase ? <ExpectedLoad record={expectedCase} /> : <UnreceivableNotice record={record} failure={failure} />}
      {expectedCase?.followUpCases?.map(({ id, caseNo }) => (
        <Notice
          key={id}
          tone="warning"
          icon="link-variant"
          title={t('receipt.otherLoad')}
          message={caseNo}
          action={
            <Button
              isCompact
              variant="outline"
              label={t('common.open')}
              onPress={() => navigation.navigate('Receipt', { caseId: id })}
            />
          }
        />
      ))}
      <ReceivedLoadFields control={control} expected={expectedCase && getLoad(expectedCase)} />
      <RescannedTagsField control={control} expectedCase={expectedCase} />
      <ChoiceField
        control={control}
        name="disposalMethod"
        label={t('terms.field.disposalMethod')}
        choices={DISPOSAL_METHODS.map((value) => ({ value, label: t(`terms.disposalMethod.${value}`) }))}
      />
      {record?.status !== 'delivered' && (
        <DateTimeField control={control} name="arrivedAt" label={t('terms.field.arrivedAt')} />
      )}
      <DateTimeField control={control} name="disposedAt" label={t('terms.field.disposedAt')} />
      {expectedCase && <PlantEvidence record={expectedCase} />}
      {expectedCase && unconfirmedValues && (
        <ReceiptConfirmation
          record={expectedCase}
          values={unconfirmedValues}
          onConfirm={draftForm.submitForm}
          onClose={() => setUnconfirmedValues(undefined)}
        />
      )}
    </FormScreen>
  );
}

/** The server answers for another plant's case as for one that it does not have, so the notice names both. */
function UnreceivableNotice({ record, failure }: Omit<ReceiptFormProps, 'caseId'>): ReactNode {
  const { t } = useTranslation();
  if (record) {
    const message = t(record.status === 'cancelled' ? 'receipt.cancelledDetail' : 'receipt.waitingDetail');
    return <Notice tone="warning" icon="cellphone-arrow-down" title={t('arrivals.waiting')} message={message} />;
  }
  const cause = failure && failure.code !== 'not_found' ? 'unchecked' : 'notForPlant';
  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={t(`receipt.${cause}`)}
      message={t(`receipt.${cause}Detail`)}
    />
  );
}

function ExpectedLoad({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { inspection } = record;
  const groups = listSizeGroups(inspection);
  return (
    <Section
      title={t('receipt.expected')}
      accessory={
        inspection && (
          <Text variant="caption" color="secondary" className="flex-1 text-right">
            {t('receipt.inspectedBy', { time: formatTime(inspection.at, now), name: inspection.by.name })}
          </Text>
        )
      }
    >
      <EpidemicMark record={record} />
      <TotalsCard
        totals={[
          ...buildLoadTotals(record),
          { icon: 'tag-outline', label: t('receipt.earTags'), value: String(listValidTags(record).length) },
        ]}
      />
      {groups.length > 0 && (
        <Card className="px-3 py-1">
          <SizeGroupList groups={groups} />
        </Card>
      )}
    </Section>
  );
}

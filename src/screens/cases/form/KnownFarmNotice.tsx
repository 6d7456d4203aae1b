import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { findKnownFarm, type KnownFarm } from '@/domain/farmHistory';
import { normalizePhone, removeExtension } from '@/domain/phone';
import { formatVillageWithTownship } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';

import type { CaseFormInput, CaseFormOutput } from './caseFormSchema';

interface KnownFarmNoticeProps {
  form: UseFormReturn<CaseFormInput, unknown, CaseFormOutput>;
  newCaseId: string;
}

/** Offers what earlier cases say about the typed phone number. */
export function KnownFarmNotice({ form, newCaseId }: KnownFarmNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [phoneText, reporterName, regionId] = useWatch({
    control: form.control,
    name: ['reporterPhone', 'reporterName', 'regionId'],
  });
  const phone = normalizePhone(phoneText);
  const earlierCases = useAppSelector(selectCases).filter(({ id }) => id !== newCaseId);
  // Offline, the cached cases still know the recent farms.
  useRead(reads.refreshCases, phone ? { searchText: removeExtension(phone) } : skipToken);

  const farm = phone && findKnownFarm(earlierCases, phone);
  if (!farm) return null;
  const { latestCase, isPositionConfirmed } = farm;
  if (reporterName === latestCase.reporterName && regionId === latestCase.regionId) return null;

  function fillInFarm({ position }: KnownFarm): void {
    form.setValue('reporterName', latestCase.reporterName, { shouldValidate: true });
    form.setValue('regionId', latestCase.regionId, { shouldValidate: true });
    form.setValue('pin', position, { shouldValidate: true });
  }

  const farmDetails = [
    latestCase.reporterName,
    formatVillageWithTownship(latestCase),
    isPositionConfirmed && t('caseForm.confirmedPosition'),
  ];
  return (
    <Notice
      tone="info"
      icon="history"
      title={t('caseForm.knownFarm')}
      message={joinDetails(...farmDetails)}
      action={<Button isCompact variant="outline" label={t('caseForm.useFarm')} onPress={() => fillInFarm(farm)} />}
    />
  );
}

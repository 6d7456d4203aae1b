import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { findKnownFarm, type KnownFarm } from '@/domain/farmHistory';
import { normalizePhone } from '@/domain/phone';
import { formatCaseSummary, formatVillageWithTownship } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';

import type { CaseFormInput, CaseFormOutput } from './caseFormSchema';

interface KnownFarmNoticeProps {
  form: UseFormReturn<CaseFormInput, unknown, CaseFormOutput>;
  newCaseId: string;
  onOpenCase: (caseId: string) => unknown;
}

/** Offers what earlier cases say about the typed phone number, and warns if one of them is still open. */
export function KnownFarmNotice({ form, newCaseId, onOpenCase }: KnownFarmNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [phoneText, reporterName, regionId] = useWatch({
    control: form.control,
    name: ['reporterPhone', 'reporterName', 'regionId'],
  });
  const phone = normalizePhone(phoneText);
  const earlierCases = useAppSelector(selectCases).filter(({ id }) => id !== newCaseId);
  // Offline, the cached cases still know the recent farms.
  useRead(reads.refreshCases, phone ? { searchText: phone } : skipToken);

  const farm = phone && findKnownFarm(earlierCases, phone);
  if (!farm) return null;
  const { latestCase, openCase, isPositionConfirmed } = farm;
  const isFilledIn = reporterName === latestCase.reporterName && regionId === latestCase.regionId;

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
    <>
      {openCase && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('caseForm.openCase')}
          message={`${formatCaseSummary(openCase)} · ${t(`terms.status.${openCase.status}`)}`}
          action={
            <Button isCompact variant="outline" label={t('common.open')} onPress={() => onOpenCase(openCase.id)} />
          }
        />
      )}
      {!isFilledIn && (
        <Notice
          tone="info"
          icon="history"
          title={t('caseForm.knownFarm')}
          message={joinDetails(...farmDetails)}
          action={<Button isCompact variant="outline" label={t('caseForm.useFarm')} onPress={() => fillInFarm(farm)} />}
        />
      )}
    </>
  );
}

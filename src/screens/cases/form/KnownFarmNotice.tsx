import { type ReactNode, useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getPosition } from '@/domain/distance';
import { findCallersFarms, isCallerOf } from '@/domain/farms';
import { normalizePhone } from '@/domain/phone';
import { joinDetails } from '@/format/listText';
import { useFarmVillage } from '@/screens/farms/useFarmVillage';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectFarm, selectFarms } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { Farm } from '@/types/api';

import type { CaseFormInput, CaseFormOutput } from './caseFormSchema';

/** A village's shared landline can be the number of many farms. */
const MAX_OFFERED_FARM_COUNT = 3;

/** Offers the caller's farms, and then names the one that the form was filled in from. */
export function KnownFarmNotice({ form }: { form: UseFormReturn<CaseFormInput, unknown, CaseFormOutput> }): ReactNode {
  const [phoneText, reporterName, regionId, origin, farmId] = useWatch({
    control: form.control,
    name: ['reporterPhone', 'reporterName', 'regionId', 'origin', 'farmId'],
  });
  const reporterPhone = normalizePhone(phoneText) ?? '';
  const caller = useMemo(() => ({ reporterPhone, reporterName, regionId }), [regionId, reporterName, reporterPhone]);
  const farms = useAppSelector(selectFarms);
  const callersFarms = useMemo(() => findCallersFarms(farms, caller), [caller, farms]);
  const chosenFarm = useAppSelector((state) => selectFarm(state, farmId));
  useRead(reads.refreshFarms, undefined);

  function fillInFarm(farm: Farm): void {
    const pin = getPosition(farm);
    form.setValue('farmId', farm.id);
    form.setValue('reporterName', farm.keeperName, { shouldValidate: true });
    form.setValue('regionId', farm.regionId, { shouldValidate: true });
    // A farm without a pin must not keep that of a farm that was chosen before.
    if (pin || chosenFarm) form.setValue('pin', pin ?? null, { shouldValidate: pin !== undefined });
  }

  if (origin === 'ownerless') return null;
  const linkedFarm = chosenFarm && isCallerOf(chosenFarm, caller) ? chosenFarm : undefined;
  const otherFarms = callersFarms.filter(({ id }) => id !== linkedFarm?.id).slice(0, MAX_OFFERED_FARM_COUNT);
  return (
    <>
      {linkedFarm && <FarmNotice farm={linkedFarm} />}
      {otherFarms.map((farm) => (
        <FarmNotice key={farm.id} farm={farm} onUse={() => fillInFarm(farm)} />
      ))}
    </>
  );
}

function FarmNotice({ farm, onUse }: { farm: Farm; onUse?: () => void }): ReactNode {
  const { t } = useTranslation();
  const villageText = useFarmVillage(farm).text;
  return (
    <Notice
      tone={onUse ? 'info' : 'success'}
      icon={onUse ? 'barn' : 'check'}
      title={t(onUse ? 'caseForm.knownFarm' : 'caseForm.linkedFarm')}
      message={joinDetails(farm.keeperName, villageText, farm.isPinConfirmed && t('caseForm.confirmedPosition'))}
      action={onUse && <Button isCompact variant="outline" label={t('caseForm.useFarm')} onPress={onUse} />}
    />
  );
}

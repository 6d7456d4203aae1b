import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { isEpidemicSuspected } from '@/domain/caseFacts';
import { isOpen } from '@/domain/transitions';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useFollowUp } from '@/screens/shared/useFollowUp';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

/** A suspected epidemic, why the case was cancelled, the cases that it is linked to, and the way to a follow-up. */
export function CaseNotices({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const { originalCase, followUpCases = [] } = record;
  return (
    <>
      {isEpidemicSuspected(record) && (
        <Notice
          tone="danger"
          icon="biohazard"
          title={t('epidemic.title')}
          message={isOpen(record.status) ? t('epidemic.caseNotice') : undefined}
        />
      )}
      {record.isBroughtInByKeeper && <Notice tone="info" icon="factory" title={t('terms.field.isBroughtInByKeeper')} />}
      {record.status === 'cancelled' && (
        <Notice tone="danger" icon="cancel" title={t('terms.status.cancelled')} message={record.cancelReason} />
      )}
      {originalCase && <LinkNotice title={t('caseDetail.originalCase')} link={originalCase} />}
      {followUpCases.map((link) => (
        <LinkNotice key={link.id} title={t('caseDetail.followUpCase')} link={link} />
      ))}
      <FollowUpOffer caseId={record.id} />
    </>
  );
}

function LinkNotice({ title, link }: { title: string; link: Pick<Case, 'id' | 'caseNo'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const openCase = (): void => navigation.push('CaseDetail', { caseId: link.id });
  return (
    <Notice
      tone="info"
      icon="link-variant"
      title={title}
      message={link.caseNo || undefined}
      action={<Button isCompact variant="outline" label={t('common.open')} onPress={openCase} />}
    />
  );
}

/** The case can be taken from a collector who has loaded its animals and not yet tapped Collect. */
function FollowUpOffer({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const createFollowUp = useFollowUp(caseId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!createFollowUp) return null;
  return (
    <Notice
      tone="warning"
      icon="truck-alert-outline"
      title={t('conflict.followUpOffer')}
      message={t('conflict.followUpOfferDetail')}
    >
      <Button isCompact variant="outline" label={t('conflict.createFollowUp')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationDialog
          icon="truck-plus-outline"
          title={t('conflict.followUpQuestion')}
          message={t('conflict.followUpDetail')}
          confirmLabel={t('common.confirm')}
          onConfirm={createFollowUp}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

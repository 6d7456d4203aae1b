import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { isEpidemicSuspected } from '@/domain/caseFacts';
import { isOpen } from '@/domain/transitions';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

/** A suspected epidemic, why the case was cancelled, and the cases that it is linked to. */
export function CaseNotices({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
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
      {record.status === 'cancelled' && (
        <Notice tone="danger" icon="cancel" title={t('terms.status.cancelled')} message={record.cancelReason} />
      )}
      {(['originalCase', 'followUpCase'] as const).map((linkName) => {
        const link = record[linkName];
        return (
          link && (
            <Notice
              key={linkName}
              tone="info"
              icon="link-variant"
              title={t(`caseDetail.${linkName}`)}
              message={link.caseNo}
              action={
                <Button
                  isCompact
                  variant="outline"
                  label={t('common.open')}
                  onPress={() => navigation.push('CaseDetail', { caseId: link.id })}
                />
              }
            />
          )
        );
      })}
    </>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { getLoad } from '@/domain/caseFacts';
import { listLikelyDuplicates } from '@/domain/likelyDuplicates';
import { formatPhone, isSameCaller, normalizePhone } from '@/domain/phone';
import { formatAnimals, formatCaseSummary, formatReporter, formatVillageWithTownship } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatAge } from '@/format/timeText';
import { selectCases } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

import type { CaseFormControl } from './caseFormSchema';

interface DuplicateNoticeProps {
  control: CaseFormControl;
  newCaseId: string;
  onOpenCase: (caseId: string) => unknown;
}

/** Warns, while the form is filled in, of the newest open case that may be of the same animals. */
export function DuplicateNotice({ control, newCaseId, onOpenCase }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [phoneText, reporterName, regionId] = useWatch({
    control,
    name: ['reporterPhone', 'reporterName', 'regionId'],
  });
  const reporterPhone = normalizePhone(phoneText) ?? '';
  const cases = useAppSelector(selectCases);
  const duplicate = listLikelyDuplicates(cases, { reporterPhone, reporterName, regionId }).find(
    ({ id }) => id !== newCaseId,
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t(isSameCaller(duplicate.reporterPhone, reporterPhone) ? 'caseForm.openCase' : 'caseForm.keeperOpenCase')}
      message={joinDetails(formatCaseSummary(duplicate), t(`terms.status.${duplicate.status}`))}
      action={<Button isCompact variant="outline" label={t('common.open')} onPress={() => onOpenCase(duplicate.id)} />}
    />
  );
}

interface DuplicateDialogProps {
  duplicates: Case[];
  onOpenCase: (caseId: string) => unknown;
  onSave: () => unknown;
  onClose: () => void;
}

export function DuplicateDialog({ duplicates, onOpenCase, onSave, onClose }: DuplicateDialogProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Dialog
      icon="content-copy"
      tone="warning"
      title={t('caseForm.duplicateQuestion')}
      message={t('caseForm.duplicateDetail', { count: duplicates.length })}
      confirmation={{ label: t('caseForm.saveAnyway'), onPress: onSave }}
      onClose={onClose}
    >
      <RowCard>
        {duplicates.map((record) => (
          <Row
            key={record.id}
            title={formatReporter(record)}
            subtitle={[
              formatPhone(record.reporterPhone),
              formatVillageWithTownship(record),
              joinDetails(
                formatAnimals(getLoad(record)),
                t(`terms.status.${record.status}`),
                formatAge(record.createdAt, now),
              ),
            ].join('\n')}
            onPress={() => onOpenCase(record.id)}
          />
        ))}
      </RowCard>
    </Dialog>
  );
}

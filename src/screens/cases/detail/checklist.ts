import type { IconName } from '@/components/Icon';
import { canEditOwnRecord } from '@/domain/caseAccess';
import { isValidRecord, listValidTags } from '@/domain/caseFacts';
import { countPhotos, getRequiredTagCount, listMissingRequirements } from '@/domain/collectRequirements';
import { formatCause } from '@/format/caseText';
import { formatDisinfection } from '@/format/historyText';
import { formatList } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Case, User } from '@/types/api';

export interface ChecklistStep {
  icon: IconName;
  title: string;
  detail: string;
  isDone: boolean;
  action: { icon: IconName; label: string };
  target: { screen: 'Inspection' | 'EarTags' | 'Disinfection'; disinfectionId?: string };
}

/** The work before Collect, in the order in which it is done. */
export function listChecklistSteps(record: Case, user: User, now: number): ChecklistStep[] {
  const { t } = i18n;
  const missing = listMissingRequirements(record);
  const { inspection } = record;
  const disinfection = record.disinfections.findLast((entry) => entry.place === 'site' && isValidRecord(entry));
  // The record of the collector whom the user replaced counts. The user cannot edit it, and adds their own instead.
  const ownDisinfection = disinfection && canEditOwnRecord(user, record, disinfection) ? disinfection : undefined;

  return [
    {
      icon: 'clipboard-text-outline',
      title: t('caseDetail.checklist.inspection'),
      detail: inspection
        ? t('caseDetail.checklist.inspectionSaved', {
            time: formatTime(inspection.at, now),
            cause: formatCause(inspection.cause),
          })
        : t('caseDetail.checklist.notRecorded'),
      isDone: inspection !== undefined,
      action: { icon: 'pencil-outline', label: t('caseDetail.checklist.inspect') },
      target: { screen: 'Inspection' },
    },
    {
      icon: 'camera-outline',
      title: t('caseDetail.checklist.photos'),
      detail: t('caseDetail.checklist.photoCounts', {
        carcass: countPhotos(record, 'carcass'),
        site: countPhotos(record, 'site'),
      }),
      isDone: !missing.includes('carcass_photo') && !missing.includes('site_photo'),
      action: { icon: 'plus', label: t('common.add') },
      target: { screen: 'Inspection' },
    },
    {
      icon: 'tag-outline',
      ...describeTags(record),
      isDone: !missing.includes('ear_tags'),
      action: { icon: 'barcode-scan', label: t('common.scan') },
      target: { screen: 'EarTags' },
    },
    {
      icon: 'spray-bottle',
      title: t('caseDetail.checklist.disinfection'),
      detail: disinfection ? formatDisinfection(disinfection) : t('caseDetail.checklist.notRecorded'),
      isDone: disinfection !== undefined,
      action: { icon: 'plus', label: t('common.add') },
      target: { screen: 'Disinfection', disinfectionId: ownDisinfection?.id },
    },
  ];
}

function describeTags(record: Case): Pick<ChecklistStep, 'title' | 'detail'> {
  const { t } = i18n;
  const count = listValidTags(record).length;
  const required = getRequiredTagCount(record);
  if (required === undefined)
    return { title: t('caseDetail.checklist.earTags'), detail: t('caseDetail.checklist.tagsOptional') };
  return {
    title: t('caseDetail.checklist.earTagCounts', { count, required }),
    detail:
      count === required
        ? t('caseDetail.checklist.tagsComplete')
        : t('caseDetail.checklist.tagsRequired', { count: required }),
  };
}

/** "Still needed: 1 ear tag and site disinfection", or undefined when the case can be collected. */
export function formatMissingRequirements(record: Case): string | undefined {
  const missingTagCount = (getRequiredTagCount(record) ?? 0) - listValidTags(record).length;
  const parts = listMissingRequirements(record).map((requirement) =>
    requirement === 'ear_tags' && missingTagCount > 0
      ? i18n.t('caseDetail.checklist.moreTags', { count: missingTagCount })
      : i18n.t(`terms.requirement.${requirement}`),
  );
  return parts.length > 0 ? i18n.t('caseDetail.checklist.stillNeeded', { missing: formatList(parts) }) : undefined;
}

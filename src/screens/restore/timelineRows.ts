import { statusStyles } from '@/components/caseIcons';
import type { IconName } from '@/components/Icon';
import { splitIntoBatches } from '@/domain/batches';
import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import type { CaseRecord, LostCase } from '@/domain/lostWork';
import { formatAnomalyTitle } from '@/format/anomalyText';
import { type FieldName, type FieldValues, formatField } from '@/format/fieldText';
import { formatEventDetail, formatEventTitle, listRevisionChanges } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { formatCoordinates, formatNumber } from '@/format/numberText';
import { i18n } from '@/i18n';
import type { Case, EarTag, Person, Photo } from '@/types/api';

/** A case can have thousands of tags, and the list draws only the rows that are in view. */
const TAGS_PER_ROW = 50;

export interface TimelineRow {
  key: string;
  at: string;
  icon: IconName;
  title: string;
  details: string[];
  picture?: { photo: Photo; dataUri?: string };
}

type RowContent = Omit<TimelineRow, 'key' | 'at' | 'details'> & { details: (string | false | undefined)[] };

/** Returns the lost records, oldest first, with every value that their forms ask for. The tags stand together. */
export function listTimelineRows({ records, heldCopy }: LostCase, now: number): TimelineRow[] {
  const tags = records.flatMap((record) => (record.type === 'earTag' ? [record.value] : []));
  return records.flatMap((record) => {
    const contents =
      record.type === 'earTag'
        ? record.value === tags[0]
          ? describeTags(tags)
          : []
        : describeRecord(record, heldCopy, now);
    return contents.map(({ details, ...content }, index) => ({
      ...content,
      key: `${record.key}/${index}`,
      at: record.at,
      details: details.filter((detail): detail is string => Boolean(detail)),
    }));
  });
}

function describeRecord(record: Exclude<CaseRecord, { type: 'earTag' }>, heldCopy: Case, now: number): RowContent[] {
  switch (record.type) {
    case 'event': {
      const event = record.value;
      const { icon } = statusStyles[event.toStatus];
      return [{ icon, title: formatEventTitle(event), details: [formatEventDetail(event, heldCopy), event.reason] }];
    }
    case 'inspection': {
      const fields: FieldName[] = ['species', 'head', 'weightKg', 'cause', 'notes', 'sourceCallPhone', 'sourceCallAt'];
      const epidemicMark = record.value.isEpidemicSuspected && i18n.t('terms.field.isEpidemicSuspected');
      const details = [formatAuthor(record.value), ...listFields(fields, record.value, now), epidemicMark];
      return [{ icon: 'clipboard-check-outline', title: i18n.t('caseDetail.sections.inspection'), details }];
    }
    case 'photo': {
      const { value: photo, dataUri } = record;
      const position = getPosition(photo);
      const title = i18n.t('photos.label', { kind: i18n.t(`terms.photoKind.${photo.kind}`) });
      const details = [formatAuthor(photo), position && formatCoordinates(position)];
      return [{ icon: 'camera-outline', title, details, picture: { photo, dataUri } }];
    }
    case 'disinfection': {
      const details = [
        formatAuthor(record.value),
        ...listFields(['place', 'method', 'agent', 'areaM2'], record.value, now),
      ];
      return [{ icon: 'spray', title: i18n.t('caseDetail.sections.disinfection'), details }];
    }
    case 'receipt': {
      const receipt = record.value;
      const details = [
        formatAuthor(receipt),
        ...listFields(['receivedHead', 'receivedWeightKg', 'disposalMethod'], receipt, now),
      ];
      return [
        { icon: 'factory', title: i18n.t('caseDetail.sections.receipt'), details },
        ...buildTagRows(i18n.t('lostWork.receiptTags'), receipt.tagNos.map(formatEarTag)),
      ];
    }
    case 'edit': {
      const { value: revision, tagNo } = record;
      const details = [revision.by.name, tagNo && formatEarTag(tagNo), ...listRevisionChanges(revision, heldCopy, now)];
      return [{ icon: 'pencil-outline', title: i18n.t(`history.edited.${revision.recordType}`), details }];
    }
    case 'flag':
      return [
        {
          icon: 'flag-outline',
          title: i18n.t('lostWork.flag'),
          details: [record.value.flaggedBy?.name, record.value.note],
        },
      ];
    case 'resolution': {
      const { resolution } = record.value;
      const title = i18n.t('lostWork.resolution', { anomaly: formatAnomalyTitle(record.value) });
      return [{ icon: 'check', title, details: [resolution?.by?.name, resolution?.note] }];
    }
  }
}

function describeTags(tags: EarTag[]): RowContent[] {
  const lines = tags.map((tag) =>
    joinDetails(formatEarTag(tag.tagNo), tag.isSpare && i18n.t('earTags.spare'), formatMarks(tag)),
  );
  return buildTagRows(i18n.t('caseDetail.sections.earTags'), lines);
}

function buildTagRows(title: string, lines: string[]): RowContent[] {
  return splitIntoBatches(lines, TAGS_PER_ROW).map((details, index, batches) => {
    const [first, last] = [1, details.length].map((offset) => formatNumber(index * TAGS_PER_ROW + offset));
    const values = { title, first, last, total: formatNumber(lines.length) };
    return {
      icon: 'tag-outline',
      title: i18n.t(batches.length > 1 ? 'lostWork.tagRange' : 'lostWork.tagCount', values),
      details,
    };
  });
}

function listFields(fields: FieldName[], values: FieldValues, now: number): string[] {
  return fields.flatMap((field) => {
    const value = formatField(field, values, now);
    return value ? [i18n.t('lostWork.field', { label: i18n.t(`terms.field.${field}`), value })] : [];
  });
}

function formatAuthor(record: { by: Person; voidReason?: string; isLate?: boolean }): string {
  return joinDetails(record.by.name, formatMarks(record));
}

function formatMarks({ voidReason, isLate }: { voidReason?: string; isLate?: boolean }): string {
  return joinDetails(voidReason && i18n.t('terms.voided'), isLate && i18n.t('terms.late'));
}

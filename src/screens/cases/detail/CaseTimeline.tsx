import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusStyles } from '@/components/caseIcons';
import { useNow } from '@/components/NowContext';
import { Section } from '@/components/Section';
import { TimelineEntry } from '@/components/Timeline';
import {
  formatEventDetail,
  formatEventTitle,
  isReassignment,
  listOtherTimes,
  listRevisionDetails,
} from '@/format/historyText';
import { formatTime } from '@/format/timeText';
import { selectStoredCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

/** The status events and the edits, newest first. */
export function CaseTimeline({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const storedCase = useAppSelector((state) => selectStoredCase(state, record));
  const eventEntries = record.events.map((event) => ({
    key: `event:${event.id}`,
    at: event.at,
    icon: isReassignment(event) ? ('swap-horizontal' as const) : statusStyles[event.toStatus].icon,
    title: formatEventTitle(event),
    details: [
      formatEventDetail(event, event.toStatus === 'new' ? storedCase : record),
      ...(event.reason ? [event.reason] : []),
      ...listOtherTimes(event, now),
    ],
  }));
  const revisionEntries = record.revisions.map((revision) => ({
    key: `revision:${revision.id}`,
    at: revision.at,
    icon: 'pencil-outline' as const,
    title: t(`history.edited.${revision.recordType}`),
    details: [revision.by.name, ...listRevisionDetails(revision, storedCase, now)],
  }));
  const entries = [...eventEntries, ...revisionEntries]
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .reverse();

  return (
    <Section title={t('caseDetail.sections.timeline')}>
      <View>
        {entries.map(({ key, at, ...entry }, index) => (
          <TimelineEntry
            key={key}
            {...entry}
            time={formatTime(at, now)}
            tone={index === 0 ? 'brand' : 'neutral'}
            isFilled={index === 0}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Section>
  );
}

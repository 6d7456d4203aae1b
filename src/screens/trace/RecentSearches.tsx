import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { formatEarTag } from '@/domain/earTag';
import type { RecentSearch } from '@/domain/traceSearch';
import { formatCaseSummary } from '@/format/caseText';
import { useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectTraceSearches } from '@/store/traceSearches';

/** What Trace shows before a search. */
export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { traceSearches } = useUserServices();
  const searches = useAppSelector(selectTraceSearches);
  if (searches.length === 0) return <EmptyState title={t('trace.start')} message={t('trace.startHint')} />;

  return (
    <Section
      title={t('trace.recentSearches')}
      accessory={
        <Button
          isCompact
          variant="tint"
          label={t('common.clear')}
          accessibilityLabel={t('trace.clearSearches')}
          onPress={traceSearches.clearSearches}
        />
      }
    >
      <RowCard>
        {searches.map((search) => (
          <SearchRow key={search.text} search={search} onPress={() => onSelect(search.text)} />
        ))}
      </RowCard>
      <Hint text={t('trace.startHint')} />
    </Section>
  );
}

function SearchRow({ search: { text, caseId }, onPress }: { search: RecentSearch; onPress: () => void }): ReactNode {
  const record = useAppSelector((state) => (caseId ? selectCase(state, caseId) : undefined));
  return (
    <Row
      className="pr-1"
      leading={<IconCircle name="history" />}
      title={formatEarTag(text)}
      subtitle={record && formatCaseSummary(record)}
      onPress={onPress}
    />
  );
}

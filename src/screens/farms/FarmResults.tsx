import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Hint } from '@/components/Hint';
import { Text } from '@/components/Text';
import { searchFarms } from '@/domain/farms';
import { PagedList } from '@/screens/shared/PagedList';
import { usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectFarms, selectFarmsById } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import { selectRegionTree } from '@/store/regions';
import type { Farm } from '@/types/api';

import { FarmRow } from './FarmRow';

export const SEARCH_DELAY_MS = 400;

interface FarmResultsProps {
  searchText: string;
  onSelect: (farm: Farm) => void;
  excludedFarmId?: string;
}

/** The farms that match searchText: the server's, or those on the phone when it cannot be reached. */
export function FarmResults(props: FarmResultsProps): ReactNode {
  const { t } = useTranslation();
  if (props.searchText.trim() !== '') return <MatchList {...props} />;
  return (
    <View className="flex-1 px-4">
      <EmptyState icon="barn" title={t('farms.search.start')} message={t('farms.search.startHint')} />
    </View>
  );
}

function MatchList({ searchText, onSelect, excludedFarmId }: FarmResultsProps): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedRead(reads.listFarms, { searchText });
  const cachedFarms = useAppSelector(selectFarms);
  const farmsById = useAppSelector(selectFarmsById);
  const tree = useAppSelector(selectRegionTree);
  const cachedMatches = useMemo(
    () => (pages.failure ? searchFarms(cachedFarms, tree, searchText) : []),
    [cachedFarms, pages.failure, searchText, tree],
  );
  // The server still lists a farm whose merge is unsent.
  const items = [...pages.items, ...cachedMatches].filter(
    ({ id }) => id !== excludedFarmId && !farmsById[id]?.mergedIntoId,
  );

  return (
    <>
      {cachedMatches.length > 0 && (
        <View className="px-4 pt-2">
          <Hint color="warning" icon="cloud-off-outline" text={t('farms.search.cachedOnly')} />
        </View>
      )}
      <PagedList
        pages={{ ...pages, items, hasNextPageFailed: pages.hasNextPageFailed && !pages.failure }}
        renderItem={(farm) => (
          <Card>
            <FarmRow farm={farm} onPress={() => onSelect(farm)}>
              <OtherNames farm={farm} />
            </FarmRow>
          </Card>
        )}
        emptyState={
          <EmptyState icon="magnify" title={t('farms.search.noMatch')} message={t('farms.search.noMatchHint')} />
        }
      />
    </>
  );
}

export function OtherNames({ farm: { otherNames = [] } }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  return (
    otherNames.length > 0 && (
      <Text variant="caption" color="secondary">
        {t('farms.otherNames', { names: otherNames.join(t('common.listSeparator')) })}
      </Text>
    )
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { IdentityRow } from '@/screens/shared/IdentityRow';
import { TrackingBanner } from '@/screens/vehicles/TrackingBanner';
import type { CaseStatus } from '@/types/api';

import { CaseList } from './CaseList';
import { StatusChips } from './StatusChips';

const SEARCH_DELAY_MS = 300;

export function CaseListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<IdentityRow />} isScrollable={false}>
      <TrackingBanner />
      <FilteredCases />
      <View className="absolute bottom-3 right-4">
        <IconButton
          icon="plus"
          size={60}
          color="white"
          background="action"
          accessibilityLabel={t('caseList.newCase')}
          onPress={() => navigation.navigate('NewCase')}
        />
      </View>
    </Screen>
  );
}

function FilteredCases(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CaseStatus>();
  const [searchText, setSearchText] = useState('');
  const [serverSearchText] = useDebounce(searchText, SEARCH_DELAY_MS);
  // The chip and the typed text are drawn first, and the rows after them. useDeferredValue would draw the rows later.
  const [listStatus] = useDebounce(status, 0);
  const [listSearchText] = useDebounce(searchText, 0);

  const clearFilter = useCallback(() => {
    setStatus(undefined);
    setSearchText('');
  }, []);

  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <SearchInput placeholder={t('caseList.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </View>
      <StatusChips selectedStatus={status} searchText={serverSearchText} onSelect={setStatus} />
      <CaseList
        status={listStatus}
        searchText={listSearchText}
        serverSearchText={serverSearchText}
        onShowAll={clearFilter}
      />
    </>
  );
}

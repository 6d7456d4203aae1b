import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { SegmentedControl } from '@/components/SegmentedControl';
import { IdentityRow } from '@/screens/shared/IdentityRow';
import { TrackingBanner } from '@/screens/vehicles/TrackingBanner';
import { useUser } from '@/services/ServicesContext';
import type { CaseStatus } from '@/types/api';

import { CaseList } from './CaseList';
import { StatusChips } from './StatusChips';

const SEARCH_DELAY_MS = 300;

export function CaseListScreen(): ReactNode {
  const user = useUser();
  const [isOwn, setIsOwn] = useState(user.role === 'collector');
  const showCounty = useCallback(() => setIsOwn(false), []);
  // The results of a search need the room above the keyboard.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Screen
      header={<IdentityRow />}
      footer={!isKeyboardVisible && <ListFooter isOwn={isOwn} onChangeIsOwn={setIsOwn} />}
      isScrollable={false}
    >
      <TrackingBanner />
      <FilteredCases ownerId={isOwn ? user.id : undefined} onShowCounty={showCounty} />
    </Screen>
  );
}

/** It stands under the list and not over it, so that it covers no row. */
function ListFooter({ isOwn, onChangeIsOwn }: { isOwn: boolean; onChangeIsOwn: (isOwn: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const openNewCase = (): void => navigation.navigate('NewCase');
  if (role !== 'collector') return <Button icon="plus" label={t('caseList.newCase')} onPress={openNewCase} />;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <SegmentedControl
          label={t('caseList.ownerFilter')}
          segments={[
            { value: true, label: t('caseList.own') },
            { value: false, label: t('caseList.county') },
          ]}
          selectedValue={isOwn}
          onSelect={onChangeIsOwn}
        />
      </View>
      <IconButton
        icon="plus"
        size={56}
        color="white"
        background="action"
        accessibilityLabel={t('caseList.newCase')}
        onPress={openNewCase}
      />
    </View>
  );
}

function FilteredCases({ ownerId, onShowCounty }: { ownerId?: string; onShowCounty: () => void }): ReactNode {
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
      <StatusChips selectedStatus={status} searchText={serverSearchText} ownerId={ownerId} onSelect={setStatus} />
      <CaseList
        status={listStatus}
        searchText={listSearchText}
        serverSearchText={serverSearchText}
        ownerId={ownerId}
        onClearFilter={clearFilter}
        onShowCounty={onShowCounty}
      />
    </>
  );
}

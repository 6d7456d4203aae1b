import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { shortenRegionName } from '@/domain/regionNames';
import { searchVillages, type TownshipEntry, type VillageEntry } from '@/domain/regionTree';
import { formatRegion, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatUserRegion } from '@/format/userText';
import { getLanguage } from '@/i18n';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import { selectRegionTree } from '@/store/regions';

/** A string is a heading. */
type PickerEntry = string | TownshipEntry | VillageEntry;

interface VillagePickerProps {
  onPick: (villageId: string) => void;
  onClose: () => void;
}

/** Picks a village of the user's county from the phone's own copy of the region tree. */
export function VillagePicker({ onPick, onClose }: VillagePickerProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const tree = useAppSelector(selectRegionTree);
  const { recentVillageIds } = useAppSelector(selectPreferences);
  const download = useRead(reads.refreshRegions, undefined);
  const [searchText, setSearchText] = useState('');
  const [township, setTownship] = useState<TownshipEntry>();
  const isSearching = searchText.trim() !== '';

  function listEntries(): PickerEntry[] {
    if (isSearching) return searchVillages(tree, searchText);
    if (township) return township.villages;
    const recentVillages = recentVillageIds
      .flatMap((id) => tree.villagesById.get(id) ?? [])
      .filter(({ village }) => !village.isRetired);
    return [
      ...(recentVillages.length > 0 ? [t('villagePicker.recent'), ...recentVillages] : []),
      ...(tree.townships.length > 0 ? [t('villagePicker.townships'), ...tree.townships] : []),
    ];
  }

  function renderEmptyList(): ReactNode {
    if (tree.townships.length > 0) {
      return <EmptyState icon="magnify" title={t('villagePicker.noMatch')} message={t('villagePicker.noMatchHint')} />;
    }
    if (download.isLoading) return <Skeleton />;
    if (download.failure) return <ErrorState failure={download.failure} onRetry={download.reload} />;
    return <EmptyState title={t('villagePicker.empty')} message={t('villagePicker.emptyHint')} />;
  }

  const goBack = township ? () => setTownship(undefined) : onClose;
  const subtitle = township && !isSearching ? formatRegion(township.parent) : formatUserRegion(user);

  return (
    <FullScreenModal title={t('villagePicker.title')} onClose={goBack}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Screen
          header={<Header title={t('villagePicker.title')} subtitle={subtitle} onBack={goBack} />}
          isScrollable={false}
          hasBanner={false}
        >
          <View className="px-4 pb-2 pt-1">
            <SearchInput
              placeholder={t('villagePicker.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <FlashList
            key={searchText + township?.parent.id}
            data={listEntries()}
            getItemType={(entry) => typeof entry}
            renderItem={({ item }) => <PickerRow entry={item} onPickTownship={setTownship} onPickVillage={onPick} />}
            contentContainerStyle={{ paddingHorizontal: 16 }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListEmptyComponent={<>{renderEmptyList()}</>}
          />
        </Screen>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

interface PickerRowProps {
  entry: PickerEntry;
  onPickTownship: (township: TownshipEntry) => void;
  onPickVillage: (villageId: string) => void;
}

function PickerRow({ entry, onPickTownship, onPickVillage }: PickerRowProps): ReactNode {
  const { t } = useTranslation();
  if (typeof entry === 'string') {
    return (
      <Text role="heading" variant="captionStrong" color="secondary" className="pb-1 pt-4">
        {entry}
      </Text>
    );
  }
  if ('villages' in entry) {
    return (
      <Row
        isFlush
        leading={<IconCircle name="map-outline" />}
        title={formatRegion(entry.parent)}
        subtitle={t('villagePicker.villageCount', { count: entry.villages.length })}
        onPress={() => onPickTownship(entry)}
      />
    );
  }
  const { village, township } = entry;
  // Many villages share one pinyin spelling, so English also shows the characters.
  const details = [
    township && formatRegion(township),
    getLanguage() === 'en' && village.pinyinName && shortenRegionName(village.name),
  ];
  return (
    <Row
      isFlush
      leading={<IconCircle name="home-group" tone="brand" />}
      title={formatVillage(village)}
      subtitle={joinDetails(...details)}
      onPress={() => onPickVillage(village.id)}
    />
  );
}

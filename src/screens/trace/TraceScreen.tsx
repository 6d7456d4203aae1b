import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { canReadReports } from '@/domain/caseAccess';
import { formatEarTag, normalizeEarTag } from '@/domain/earTag';
import { buildTraceQuery, parseCaseCode } from '@/domain/traceSearch';
import { CaseRow } from '@/screens/cases/list/CaseRow';
import { FarmResults, SEARCH_DELAY_MS } from '@/screens/farms/FarmResults';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { floatingShadow } from '@/theme';
import type { TraceQuery } from '@/types/api';

import { RecentSearches } from './RecentSearches';
import { RefusedTagList } from './RefusedTagList';
import { TraceChain } from './TraceChain';
import { useTraces } from './useTraces';

const SEARCH_KINDS = ['cases', 'farms'] as const;

export function TraceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [kind, setKind] = useState<(typeof SEARCH_KINDS)[number]>('cases');
  // A scanned case code holds an id, which users never see, so it is kept apart from the text.
  const [search, setSearch] = useState<{ text: string; caseCode?: string }>({ text: '' });
  const [debouncedText] = useDebounce(search.caseCode ?? search.text, SEARCH_DELAY_MS);
  const query = useMemo(() => buildTraceQuery(debouncedText), [debouncedText]);
  const [isScanning, setIsScanning] = useState(false);

  function searchCode(code: string): void {
    const caseCode = parseCaseCode(code);
    vibrateForScan('accepted');
    setSearch(caseCode ? { text: '', caseCode } : { text: formatEarTag(normalizeEarTag(code) ?? code) });
    setKind('cases');
    setIsScanning(false);
  }

  return (
    <Screen
      isScrollable={kind === 'cases'}
      header={
        <SearchHeader
          text={search.text}
          placeholder={t(kind === 'farms' ? 'farms.search.placeholder' : 'trace.searchPlaceholder')}
          onChangeText={(text) => setSearch({ text })}
          onScan={() => setIsScanning(true)}
        />
      }
    >
      {canReadReports(user) && (
        <View className={clsx(kind === 'farms' && 'px-4 pt-1')}>
          <SegmentedControl
            label={t('farms.search.kind')}
            segments={SEARCH_KINDS.map((value) => ({ value, label: t(`farms.search.${value}`) }))}
            selectedValue={kind}
            onSelect={setKind}
          />
        </View>
      )}
      {kind === 'farms' && (
        <FarmResults
          searchText={parseCaseCode(debouncedText) ? '' : debouncedText}
          onSelect={({ id }) => navigation.navigate('Farm', { farmId: id })}
        />
      )}
      {kind === 'cases' &&
        (query ? <TraceResults query={query} /> : <RecentSearches onSelect={(text) => setSearch({ text })} />)}
      {isScanning && <ScannerModal onCodeScanned={searchCode} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}

interface SearchHeaderProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onScan: () => void;
}

function SearchHeader({ text, placeholder, onChangeText, onScan }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="bg-brand" style={{ marginTop: -insets.top, paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <Header isOnDark title={t('trace.title')} hasBackButton={false} />
      <View className="absolute inset-x-0 bottom-0 h-10 rounded-t-3xl bg-white" />
      <View className="mx-4 mb-3 flex-row items-center gap-1 rounded-full bg-white p-1" style={floatingShadow}>
        <View className="flex-1">
          <SearchInput isPlain placeholder={placeholder} value={text} onChangeText={onChangeText} />
        </View>
        <IconButton
          icon="barcode-scan"
          color="white"
          background="action"
          accessibilityLabel={t('trace.scanTitle')}
          onPress={onScan}
        />
      </View>
    </View>
  );
}

interface ScannerModalProps {
  onCodeScanned: (code: string) => void;
  onClose: () => void;
}

function ScannerModal({ onCodeScanned, onClose }: ScannerModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FullScreenModal title={t('trace.scanTitle')} onClose={onClose}>
      <ScannerScreen
        title={t('trace.scanTitle')}
        hint={t('earTags.hint')}
        cameraHeightRatio={0.78}
        onCodeScanned={onCodeScanned}
        onBack={onClose}
        footer={<Button variant="outline" label={t('trace.typeInstead')} onPress={onClose} />}
      >
        <Hint text={t('trace.startHint')} />
      </ScannerScreen>
    </FullScreenModal>
  );
}

function TraceResults({ query }: { query: TraceQuery }): ReactNode {
  const { t } = useTranslation();
  const { traceSearches } = useUserServices();
  const { traces, refusedTags, hasMore, load } = useTraces(query);
  const onlyTrace = traces.length === 1 ? traces[0] : undefined;
  const hasMatch = !load.isLoading && traces.length + refusedTags.length > 0;
  // A scanned case code is remembered as its case's number.
  const searchText = query.tag?.trim() ?? onlyTrace?.case.caseNo;
  const caseId = onlyTrace?.case.id;

  useEffect(() => {
    if (hasMatch && searchText) traceSearches.addSearch({ text: searchText, caseId });
  }, [caseId, hasMatch, searchText, traceSearches]);

  if (load.isLoading) return <Skeleton />;
  if (!hasMatch && load.failure) return <ErrorState failure={load.failure} onRetry={load.reload} />;
  if (!hasMatch) return <EmptyState icon="magnify" title={t('trace.noMatch')} message={t('trace.noMatchHint')} />;
  return (
    <>
      {load.failure && <Hint color="warning" icon="cloud-off-outline" text={t('trace.cachedOnly')} />}
      {traces.length === 0 && <Hint text={t('trace.onlyRefused')} />}
      {traces.length > 1 && (
        <Section
          title={t('trace.matches', { count: traces.length })}
          subtitle={hasMore ? t('trace.moreMatches') : undefined}
        >
          {traces.map(({ case: record }) => (
            <CaseRow key={record.id} record={record} target="CaseTrace" />
          ))}
        </Section>
      )}
      {onlyTrace ? (
        <TraceChain trace={onlyTrace} refusedTags={refusedTags} />
      ) : (
        <RefusedTagList refusedTags={refusedTags} />
      )}
    </>
  );
}

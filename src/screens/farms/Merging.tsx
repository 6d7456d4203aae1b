import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { Section } from '@/components/Section';
import { isSameCaller } from '@/domain/phone';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useUserServices } from '@/services/ServicesContext';
import { selectFarmsById } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { Farm } from '@/types/api';
import { buildFarmMergeWrite } from '@/writes/kinds/farms';

import { FarmResults, SEARCH_DELAY_MS } from './FarmResults';
import { FarmRow } from './FarmRow';

export function LikelyDuplicates({ farm, duplicates }: { farm: Farm; duplicates: Farm[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farmsById = useAppSelector(selectFarmsById);
  const [source, setSource] = useState<Farm>();
  const unmergedDuplicates = duplicates.filter(({ id }) => !farmsById[id]?.mergedIntoId);
  const sharesPhone = ({ phones }: Farm): boolean =>
    phones.some((phone) => farm.phones.some((ownPhone) => isSameCaller(phone, ownPhone)));

  return (
    <>
      {unmergedDuplicates.length > 0 && (
        <Section title={t('farms.duplicates')}>
          {unmergedDuplicates.map((duplicate) => (
            <Card key={duplicate.id}>
              <FarmRow
                farm={duplicate}
                onPress={() => navigation.dispatch(StackActions.push('Farm', { farmId: duplicate.id }))}
              >
                <InlineStatus
                  icon="content-copy"
                  tone="warning"
                  label={t(sharesPhone(duplicate) ? 'farms.samePhone' : 'farms.sameName')}
                />
              </FarmRow>
              <Button
                isCompact
                variant="tint"
                icon="call-merge"
                label={t('farms.merge')}
                accessibilityLabel={t('farms.mergeWith', { name: duplicate.keeperName })}
                onPress={() => setSource(duplicate)}
                className="mx-3 mb-3"
              />
            </Card>
          ))}
        </Section>
      )}
      {source && <MergeDialog source={source} target={farm} onClose={() => setSource(undefined)} />}
    </>
  );
}

/** For a duplicate that shares neither a phone nor a name. */
export function MergeButton({ farm }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="outline" icon="call-merge" label={t('farms.mergeAnother')} onPress={() => setIsOpen(true)} />
      {isOpen && <MergePicker target={farm} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MergePicker({ target, onClose }: { target: Farm; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text, SEARCH_DELAY_MS);
  const [source, setSource] = useState<Farm>();
  const title = t('farms.mergeAnother');
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <Screen
        header={<Header title={title} subtitle={target.keeperName} onBack={onClose} />}
        hasBanner={false}
        isScrollable={false}
      >
        <View className="px-4 pt-1">
          <SearchInput placeholder={t('farms.search.placeholder')} value={text} onChangeText={setText} />
        </View>
        <FarmResults searchText={searchText} excludedFarmId={target.id} onSelect={setSource} />
        {source && (
          <MergeDialog source={source} target={target} onMerge={onClose} onClose={() => setSource(undefined)} />
        )}
      </Screen>
    </FullScreenModal>
  );
}

interface MergeDialogProps {
  source: Farm;
  target: Farm;
  onMerge?: () => void;
  onClose: () => void;
}

function MergeDialog({ source: listedSource, target, onMerge, onClose }: MergeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  // The phone's copy has the user's unsent edits.
  const source = useAppSelector((state) => selectFarmsById(state)[listedSource.id]) ?? listedSource;

  async function mergeFarms(): Promise<void> {
    showSaveToast(await outbox.add(source.id, buildFarmMergeWrite(source, target)), t('farms.merged'));
    onMerge?.();
  }

  if (source.registrationNo && target.registrationNo && !source.mergedIntoId) {
    return (
      <Dialog
        icon="call-merge"
        tone="warning"
        title={t('farms.cannotMerge')}
        message={t('failures.farms_both_registered')}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationDialog
      icon="call-merge"
      tone="warning"
      title={t('farms.mergeQuestion')}
      message={t('farms.mergeDetail')}
      confirmLabel={t('farms.merge')}
      onConfirm={mergeFarms}
      onClose={onClose}
    >
      <RowCard>
        <FarmRow farm={target}>
          <InlineStatus icon="check" tone="success" label={t('farms.remains')} />
        </FarmRow>
        <FarmRow farm={source}>
          <InlineStatus icon="arrow-up" tone="warning" label={t('farms.isMerged')} />
        </FarmRow>
      </RowCard>
    </ConfirmationDialog>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { type Draft, type DraftFormName, getDraftChanges, parseDraftKey } from '@/domain/drafts';
import { formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { useUserServices } from '@/services/ServicesContext';
import { selectDraftCase } from '@/store/cases';
import { selectFarm } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { RootStackParamList } from '@/types/navigation';

import { ConfirmationDialog } from './ConfirmationDialog';
import { useDraftText } from './useDraftText';

const screensByFormName: Record<DraftFormName, keyof RootStackParamList> = {
  newCase: 'NewCase',
  editCase: 'EditCase',
  editFarm: 'EditFarm',
  addSpecies: 'AddSpecies',
  assign: 'Assign',
  inspection: 'Inspection',
  disinfection: 'Disinfection',
  receipt: 'Receipt',
  reason: 'CaseDetail',
};

interface DraftListProps {
  drafts: Draft[];
  /** The draft's form takes the place of the current screen. */
  isReplacing?: boolean;
}

/** Shows what was typed in each draft, so that it can be read even when its form no longer opens. */
export function DraftList({ drafts, isReplacing = false }: DraftListProps): ReactNode {
  const { t } = useTranslation();
  if (drafts.length === 0) return null;
  const newestFirst = [...drafts].sort((first, second) => (second.savedAt ?? '').localeCompare(first.savedAt ?? ''));
  return (
    <Section title={t('drafts.title')}>
      <RowCard>
        {newestFirst.map((draft) => (
          <DraftRow key={draft.key} draft={draft} isReplacing={isReplacing} />
        ))}
      </RowCard>
    </Section>
  );
}

function DraftRow({ draft: { key, values, savedAt }, isReplacing }: { draft: Draft; isReplacing: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { drafts } = useUserServices();
  const listLines = useDraftText();
  const record = useAppSelector((state) => selectDraftCase(state, key));
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { formName, targetId } = parseDraftKey(key);
  const farm = useAppSelector((state) => selectFarm(state, targetId));
  const title = t(`drafts.form.${formName}`);
  const lines = listLines(getDraftChanges(values));

  function openForm(): void {
    const params = {
      caseId: record?.id ?? targetId,
      disinfectionId: targetId,
      farmId: formName === 'editFarm' ? targetId : undefined,
      draftKey: key,
    };
    navigation.dispatch(StackActions[isReplacing ? 'replace' : 'push'](screensByFormName[formName], params));
  }

  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <Row
          className="pr-0"
          leading={<IconCircle name="pencil-outline" tone="info" />}
          title={title}
          titleSuffix={
            joinDetails(
              record && formatVillage(record.village),
              farm?.keeperName,
              savedAt && formatTime(savedAt, now),
            ) || undefined
          }
          onPress={openForm}
        >
          <Text variant="caption" color="secondary">
            {joinDetails(...lines)}
          </Text>
        </Row>
      </View>
      <IconButton
        icon="trash-can-outline"
        color="secondary"
        background="transparent"
        accessibilityLabel={t('drafts.discard', { title })}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('common.discardDraftQuestion')}
          message={lines.join('\n')}
          confirmLabel={t('common.discard')}
          onConfirm={() => drafts.remove(key)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

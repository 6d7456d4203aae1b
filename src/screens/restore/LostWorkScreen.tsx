import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { Card } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getLoad } from '@/domain/caseFacts';
import type { LostCase } from '@/domain/lostWork';
import { formatAnimals, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { runInBackground } from '@/services/background';
import { useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectLostCases, selectUnseenLostCaseCount } from '@/store/lostWork';

export function LostWorkScreen(): ReactNode {
  const { t } = useTranslation();
  const { lostWork } = useUserServices();
  const lostCases = useAppSelector(selectLostCases);
  const unseenCount = useAppSelector(selectUnseenLostCaseCount);
  const count = lostCases.length;

  useEffect(() => {
    if (unseenCount > 0) runInBackground(lostWork.markSeen());
  }, [lostWork, unseenCount]);

  return (
    <Screen
      header={
        <Header title={t('lostWork.title')} subtitle={count > 0 ? t('lostWork.caseCount', { count }) : undefined} />
      }
      isScrollable={count === 0}
      hasBanner={false}
    >
      {count === 0 ? (
        <EmptyState icon="check" title={t('lostWork.empty')} message={t('lostWork.emptyHint')} />
      ) : (
        <FlashList
          data={lostCases}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LostCaseRow lostCase={item} />}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          ListHeaderComponent={
            <View className="py-1">
              <Notice
                tone="warning"
                icon="backup-restore"
                title={t('lostWork.explanation')}
                message={t('lostWork.explanationDetail')}
              />
            </View>
          }
        />
      )}
    </Screen>
  );
}

function LostCaseRow({ lostCase: { id, heldCopy, isWholeCase, records } }: { lostCase: LostCase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const load = getLoad(heldCopy);
  return (
    <Card className="mt-2">
      <Row
        leading={<IconCircle name={speciesIcons[load.species]} />}
        title={formatVillage(heldCopy.village)}
        subtitle={joinDetails(formatAnimals(load), heldCopy.reporterName)}
        subtitleColor="ink"
        onPress={() => navigation.navigate('LostCase', { caseId: id })}
      >
        <Text variant="caption" color="secondary">
          {heldCopy.caseNo}
        </Text>
        {isWholeCase ? (
          <InlineStatus icon="file-remove-outline" tone="danger" label={t('lostWork.wholeCase')} />
        ) : (
          <InlineStatus icon="history" tone="warning" label={t('lostWork.recordCount', { count: records.length })} />
        )}
      </Row>
    </Card>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineStatus } from '@/components/Badge';
import { speciesIcons } from '@/components/caseIcons';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Pressable } from '@/components/Pressable';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { VerificationBadge } from '@/components/VerificationBadge';
import { getLoad } from '@/domain/caseFacts';
import { formatPhone } from '@/domain/phone';
import { isWithCollector } from '@/domain/transitions';
import { formatAnimals, formatCaseNo, formatRegion, formatReporter, formatVillage } from '@/format/caseText';
import { formatAge } from '@/format/timeText';
import { CaseSyncStatus } from '@/screens/shared/CaseSyncStatus';
import { EpidemicMark } from '@/screens/shared/EpidemicMark';
import { OriginMark } from '@/screens/shared/OriginMark';
import { useUser } from '@/services/ServicesContext';
import { selectIsUnread } from '@/store/assignments';
import { useAppSelector } from '@/store/hooks';
import { selectSyncState } from '@/store/outbox';
import type { Case } from '@/types/api';

interface CaseRowProps {
  record: Case;
  /** The screen that the row opens. */
  target: 'CaseDetail' | 'CaseTrace';
  /** Adds the keeper's name and phone, by which a search can have found the case. */
  hasKeeper?: boolean;
}

export const CaseRow = memo(function CaseRow({ record, target, hasKeeper }: CaseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const syncState = useAppSelector((state) => selectSyncState(state, record.id));
  const isUnread = useAppSelector((state) => selectIsUnread(state, record.id));
  const isNarrow = useIsNarrow();
  const load = getLoad(record);
  const isUnaccepted = user.role === 'dispatcher' && isWithCollector(record.status) && !record.acceptedAt;
  const isWithColleague = user.role === 'collector' && isWithCollector(record.status) && record.collectorId !== user.id;

  const statusAndAge = (
    <View className={isNarrow ? 'flex-row flex-wrap items-center gap-x-2 pt-1' : 'items-end gap-2'}>
      <StatusBadge status={record.status} />
      <Text variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? 'brand' : 'secondary'} className="pr-1">
        {formatAge(record.createdAt, now)}
      </Text>
    </View>
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.dispatch(StackActions.push(target, { caseId: record.id }))}
      className={clsx(
        'flex-row items-center gap-3 overflow-hidden rounded-2xl border px-3 py-2 active:opacity-70',
        isUnread ? 'border-brand-tint bg-brand-tint' : 'border-border bg-white',
      )}
    >
      {isUnread && (
        <View role="img" aria-label={t('caseList.unread')} className="absolute inset-y-0 left-0 w-1 bg-brand" />
      )}
      <IconCircle
        name={speciesIcons[load.species]}
        size={48}
        tone={isUnread ? 'brand' : 'neutral'}
        isFilled={isUnread}
      />
      <View className="flex-1">
        <Text variant="bodyStrong">{formatVillage(record.village)}</Text>
        <Text variant="label">
          {formatAnimals(load)}
          {record.township && <Text variant="label" color="secondary">{` · ${formatRegion(record.township)}`}</Text>}
        </Text>
        {hasKeeper && (
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="label">{formatReporter(record)}</Text>
            <Text variant="label" color="secondary">
              {formatPhone(record.reporterPhone)}
            </Text>
          </View>
        )}
        {syncState ? (
          <CaseSyncStatus state={syncState} />
        ) : (
          <Text variant="caption" color="secondary">
            {formatCaseNo(record)}
          </Text>
        )}
        <OriginMark record={record} />
        <EpidemicMark record={record} />
        {record.verification && record.verification !== 'verified' && (
          <VerificationBadge isInline verification={record.verification} />
        )}
        {isUnaccepted && <InlineStatus icon="timer-sand" tone="warning" label={t('caseList.notAccepted')} />}
        {isWithColleague && <InlineStatus icon="account-outline" tone="neutral" label={record.collectorName ?? ''} />}
        {isNarrow && statusAndAge}
      </View>
      {!isNarrow && statusAndAge}
    </Pressable>
  );
});

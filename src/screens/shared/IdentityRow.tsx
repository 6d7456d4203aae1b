import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatUserRegion } from '@/format/userText';
import { useUser } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';
import { selectReference } from '@/store/reference';

/** The header of a home tab: who is signed in, and how much of their work is unsent. */
export function IdentityRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const plant = useAppSelector((state) => selectReference(state).plants.find(({ id }) => id === user.plantId));
  const unsentCount = useAppSelector((state) => selectItems(state).length);
  const hasUnsent = unsentCount > 0;

  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Avatar name={user.name} />
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={1}>
          {user.name}
        </Text>
        <Text variant="label" color="secondary" numberOfLines={2}>
          {t(`terms.role.${user.role}`)} · {plant?.name ?? formatUserRegion(user)}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={hasUnsent ? t('sync.titleWithCount', { count: unsentCount }) : t('sync.allSent')}
        onPress={() => navigation.navigate('SyncQueue')}
        className={`h-touch flex-row items-center gap-1 rounded-full px-3 active:opacity-70 ${hasUnsent ? 'bg-warning-tint' : 'bg-success-tint'}`}
      >
        <Icon
          name={hasUnsent ? 'cloud-sync-outline' : 'cloud-check-outline'}
          size={24}
          color={hasUnsent ? 'warning' : 'success'}
        />
        {hasUnsent && (
          <Text variant="labelStrong" color="warning">
            {unsentCount}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

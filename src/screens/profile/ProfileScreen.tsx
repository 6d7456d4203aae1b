import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { canCreateCase } from '@/domain/caseAccess';
import { formatPhone } from '@/domain/phone';
import { formatRegionPath } from '@/format/userText';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import type { PermissionName } from '@/screens/shared/PermissionModal';
import { useServices, useUser } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectLostCaseCount } from '@/store/lostWork';
import { selectItems } from '@/store/outbox';
import { selectReference } from '@/store/reference';
import { selectUnreadableWorkCount } from '@/store/storage';
import type { Role } from '@/types/api';

import { SettingRow } from './SettingRow';
import { LanguageRow, OfflineVillagesRow, PermissionRow } from './SettingRows';
import { SyncQueuePill } from './SyncQueuePill';

const permissionsByRole: Record<Role, PermissionName[]> = {
  collector: ['location', 'backgroundLocation', 'camera', 'notifications'],
  dispatcher: ['location', 'notifications'],
  plant: ['camera'],
  supervisor: ['notifications'],
};

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const lostCaseCount = useAppSelector(selectLostCaseCount);
  const unreadableCount = useAppSelector(selectUnreadableWorkCount);

  return (
    <Screen header={<Header title={t('profile.title')} hasBackButton={false} />}>
      <View className="flex-row items-center gap-3">
        <Avatar name={user.name} size={64} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{user.name}</Text>
            <Badge icon="badge-account" tone="brand" label={t(`terms.role.${user.role}`)} />
          </View>
          <Text variant="label" color="secondary">
            {user.username} · {formatPhone(user.phone)}
          </Text>
        </View>
      </View>
      <WorkplaceCard />
      <SyncQueuePill />
      {unreadableCount > 0 && (
        <Hint icon="alert-outline" color="warning" text={t('profile.unreadableWork', { count: unreadableCount })} />
      )}
      <View>
        {lostCaseCount > 0 && (
          <SettingRow
            icon="backup-restore"
            title={t('lostWork.title')}
            value={t('lostWork.caseCount', { count: lostCaseCount })}
            onPress={() => navigation.navigate('LostWork')}
          />
        )}
        <LanguageRow />
        {permissionsByRole[user.role].map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
        {canCreateCase(user) && <OfflineVillagesRow />}
        <SettingRow
          icon="lock-outline"
          title={t('profile.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
      </View>
      <View className="flex-row items-center justify-center gap-1">
        <Image aria-hidden source={require('../../../assets/art/logo.svg')} style={{ width: 18, height: 18 }} />
        <Text variant="caption" color="secondary">
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

function WorkplaceCard(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { vehicles, plants } = useAppSelector(selectReference);
  const ownPlants = user.role === 'supervisor' ? [] : plants.filter(({ id }) => !user.plantId || id === user.plantId);
  const facts: { icon: IconName; label: string; value?: string }[] = [
    { icon: 'map-marker-outline', label: t('profile.region'), value: formatRegionPath(user) },
    {
      icon: 'truck',
      label: t('profile.vehicle'),
      value: vehicles.find(({ driverUserId }) => driverUserId === user.id)?.plate,
    },
    { icon: 'factory', label: t('profile.plant'), value: ownPlants.map(({ name }) => name).join('\n') },
  ];

  return (
    <View className="gap-3 rounded-2xl bg-slate p-4">
      {facts
        .filter(({ value }) => value)
        .map(({ icon, label, value }) => (
          <View accessible key={label} className="flex-row gap-2">
            <Icon name={icon} size={18} color="secondary-on-slate" />
            <Text variant="label" color="secondary-on-slate">
              {label}
            </Text>
            <Text variant="labelStrong" color="white" className="flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const unsentCount = useAppSelector((state) => selectItems(state).length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsConfirming(true)}
        className="min-h-14 flex-row items-center gap-3 active:opacity-70"
      >
        <Icon name="logout" size={24} color="danger" />
        <Text variant="bodyStrong" color="danger">
          {t('profile.signOut')}
        </Text>
      </Pressable>
      {isConfirming && (
        <ConfirmationDialog
          icon="logout"
          tone="danger"
          title={t('profile.signOutQuestion')}
          message={unsentCount > 0 ? t('profile.signOutUnsent', { count: unsentCount }) : t('profile.signOutDetail')}
          confirmLabel={t('profile.signOut')}
          onConfirm={session.signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

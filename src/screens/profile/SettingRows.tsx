import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailure } from '@/api/ApiError';
import { Badge } from '@/components/Badge';
import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { showToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import { formatFailure } from '@/format/failureText';
import { formatTime } from '@/format/timeText';
import { getLanguage, type Language, LANGUAGE_NAMES } from '@/i18n';
import { permissionIcons, type PermissionName } from '@/screens/shared/PermissionModal';
import { usePermission } from '@/screens/shared/usePermission';
import { runInBackground } from '@/services/background';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectCounty } from '@/store/regions';

import { SettingRow } from './SettingRow';

const LANGUAGES: Language[] = ['en', 'zh'];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { changeLanguage } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseLanguage(language: Language): void {
    runInBackground(changeLanguage(language));
    setIsChoosing(false);
  }

  return (
    <>
      <SettingRow
        icon="translate"
        title={t('profile.language')}
        value={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={t('profile.language')} onClose={() => setIsChoosing(false)}>
          <RowCard>
            {LANGUAGES.map((language) => (
              <Row
                key={language}
                title={LANGUAGE_NAMES[language]}
                isSelected={language === getLanguage()}
                onPress={() => chooseLanguage(language)}
              />
            ))}
          </RowCard>
        </Dialog>
      )}
    </>
  );
}

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, ensurePermission, permissionModal } = usePermission(name);
  const isGranted = status === 'granted';
  const badge = isGranted ? (
    <Badge icon="check" tone="success" label={t('profile.allowed')} />
  ) : (
    <Badge icon="alert-outline" tone="warning" label={t('profile.notAllowed')} />
  );
  return (
    <>
      <SettingRow
        icon={permissionIcons[name].main}
        title={t(`profile.${name}`)}
        value={status && badge}
        onPress={isGranted ? links.openSettings : ensurePermission}
      />
      {permissionModal}
    </>
  );
}

export function OfflineVillagesRow(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { referenceCache } = useUserServices();
  const county = useAppSelector(selectCounty);

  function refreshVillages(): void {
    referenceCache.refreshRegions().then(
      () => showToast({ title: t('profile.villagesUpdated') }),
      (error: unknown) =>
        showToast({
          icon: 'alert-outline',
          title: t('profile.villagesFailed'),
          message: formatFailure(getFailure(error)),
        }),
    );
  }

  const value = county
    ? t('profile.updatedAt', { time: formatTime(county.checkedAt, now) })
    : t('profile.notDownloaded');
  return <SettingRow icon="home-group" title={t('profile.offlineVillages')} value={value} onPress={refreshVillages} />;
}

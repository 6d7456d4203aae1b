import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/store/hooks';
import { selectUnseenLostCaseCount } from '@/store/lostWork';

/** Shows until the user has opened the list. Profile leads there after that. */
export function LostWorkBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnseenLostCaseCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="backup-restore"
      title={t('lostWork.banner', { count })}
      detail={t('lostWork.bannerDetail')}
      onPress={() => navigation.navigate('LostWork')}
    />
  );
}

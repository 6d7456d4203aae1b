import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';

import type { PagedRead } from './useRead';

export function NextPageFooter({ pages }: { pages: PagedRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <View className="pt-2">
      {pages.hasNextPageFailed ? (
        <Button variant="outline" icon="refresh" label={t('caseList.moreFailed')} onPress={pages.loadNextPage} />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </View>
  );
}

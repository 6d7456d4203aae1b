import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

interface SkeletonProps {
  rowCount?: number;
  /** For a screen that starts with a totals card. */
  hasTotals?: boolean;
}

export function Skeleton({ rowCount = 5, hasTotals = false }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {hasTotals && <View className="h-[76px] rounded-2xl bg-panel" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <View className="size-12 rounded-full bg-mist" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-panel" />
            <View className="h-2.5 w-1/2 rounded-full bg-mist" />
            <View className="h-2 w-2/3 rounded-full bg-mist" />
          </View>
          <View className="h-badge w-20 self-start rounded-full bg-mist" />
        </Card>
      ))}
    </View>
  );
}

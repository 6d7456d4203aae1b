import type { ReactNode } from 'react';
import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/theme';

import { Card } from './Card';

const loaderColors = { backgroundColor: colors.mist, foregroundColor: colors.border };

interface SkeletonProps {
  rowCount?: number;
  /** For a screen that starts with a totals card. */
  hasTotals?: boolean;
}

export function Skeleton({ rowCount = 5, hasTotals = false }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {hasTotals && (
        <ContentLoader width="100%" height={76} {...loaderColors}>
          <Rect width="100%" height={76} rx={16} />
        </ContentLoader>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <ContentLoader width="100%" height={74} {...loaderColors}>
            <Circle cx={36} cy={37} r={24} />
            <Rect x={72} y={14} width="40%" height={14} rx={7} />
            <Rect x={72} y={35} width="32%" height={10} rx={5} />
            <Rect x={72} y={52} width="36%" height={8} rx={4} />
            <Rect x="76%" y={12} width="20%" height={24} rx={12} />
          </ContentLoader>
        </Card>
      ))}
    </View>
  );
}

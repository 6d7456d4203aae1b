import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getHeadUnit } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatNumber, formatWeight } from '@/format/numberText';
import { formatClassName, formatClassRange } from '@/format/sizeText';
import type { Report } from '@/types/api';

/** Only an inspection sorts animals by size, so this card does not follow the report's basis. */
export function SizeClassCard({ report: { bySizeClass = [] } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  if (bySizeClass.length === 0) return null;
  const maxHead = Math.max(...bySizeClass.map(({ inspectedHead }) => inspectedHead));
  const subtitle = (
    <Text variant="caption" color="secondary">
      {t('sizes.inspectedQuantities')}
    </Text>
  );

  return (
    <Card className="gap-3 px-3 pb-3 pt-2">
      <Section title={t('sizes.bySizeClass')} accessory={subtitle} />
      {bySizeClass.map(({ sizeClass, inspectedHead, inspectedWeightKg, verifiedHead }) => (
        <View accessible key={sizeClass.id} className="gap-1">
          <View className="flex-row items-center gap-1">
            <Icon name={speciesIcons[sizeClass.species]} size={16} color="brand" />
            <Text variant="labelStrong" className="flex-1">
              {formatClassName(sizeClass)}
              <Text variant="caption" color="secondary">{` · ${formatClassRange(sizeClass)}`}</Text>
            </Text>
            <Text variant="bodyStrong">{`${formatNumber(inspectedHead)} ${getHeadUnit(sizeClass.species)}`}</Text>
          </View>
          <View className="h-2 rounded-full bg-panel">
            <View
              className="h-2 min-w-2 rounded-full bg-brand"
              style={{ width: `${(inspectedHead / maxHead) * 100}%` }}
            />
          </View>
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatWeight(Math.round(inspectedWeightKg)),
              t('sizes.verifiedHead', { head: formatNumber(verifiedHead) }),
            )}
          </Text>
        </View>
      ))}
    </Card>
  );
}

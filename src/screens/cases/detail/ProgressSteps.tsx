import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusStyles } from '@/components/caseIcons';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { PROGRESS_STATUSES } from '@/domain/transitions';
import type { CaseStatus } from '@/types/api';

export function ProgressSteps({ status }: { status: CaseStatus }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const currentIndex = PROGRESS_STATUSES.findIndex((step) => step === status);
  const lastIndex = PROGRESS_STATUSES.length - 1;
  const label = t('caseDetail.progress', {
    step: currentIndex + 1,
    total: lastIndex + 1,
    status: t(`terms.status.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label}>
      <View className="-mx-2 flex-row">
        {PROGRESS_STATUSES.map((step, index) => {
          const isCurrent = index === currentIndex;
          const isReached = index <= currentIndex;
          return (
            <View key={step} className="flex-1 items-center gap-0.5">
              <View className="flex-row items-center self-stretch">
                <View className={clsx('h-0.5 flex-1', index > 0 && (isReached ? 'bg-brand' : 'bg-border'))} />
                <View className={clsx('rounded-full', isCurrent ? 'bg-brand-tint p-1' : 'my-1')}>
                  <View
                    className={clsx(
                      'size-6 items-center justify-center rounded-full',
                      isReached ? 'bg-brand' : 'border border-input-border',
                    )}
                  >
                    {isReached ? (
                      <Icon
                        name={isCurrent && index < lastIndex ? statusStyles[step].icon : 'check'}
                        size={15}
                        color="white"
                      />
                    ) : (
                      <Text variant="caption" color="secondary" allowFontScaling={false}>
                        {index + 1}
                      </Text>
                    )}
                  </View>
                </View>
                <View
                  className={clsx(
                    'h-0.5 flex-1',
                    index < lastIndex && (index < currentIndex ? 'bg-brand' : 'bg-border'),
                  )}
                />
              </View>
              {!isNarrow && (
                <Text
                  variant={isCurrent ? 'captionStrong' : 'caption'}
                  color={isCurrent ? 'brand' : isReached ? 'ink' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t(`terms.status.${step}`)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {isNarrow && (
        <Text variant="captionStrong" color="brand" className="text-center">
          {label}
        </Text>
      )}
    </View>
  );
}

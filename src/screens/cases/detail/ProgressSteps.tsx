import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusStyles } from '@/components/caseIcons';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { PROGRESS_STATUSES } from '@/domain/transitions';
import type { CaseStatus } from '@/types/api';

const MIN_LABEL_GAP = 3;

/** Each step has a label if all of them fit. Otherwise one line names the current step. */
export function ProgressSteps({ status }: { status: CaseStatus }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});
  const maxLabelWidth = rowWidth / PROGRESS_STATUSES.length - MIN_LABEL_GAP;
  const hasLabels = !isNarrow && Object.values(labelWidths).every((width) => width <= maxLabelWidth);
  const currentIndex = PROGRESS_STATUSES.findIndex((step) => step === status);
  const lastIndex = PROGRESS_STATUSES.length - 1;
  const label = t('caseDetail.progress', {
    step: currentIndex + 1,
    total: lastIndex + 1,
    status: t(`terms.status.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label}>
      <View className="-mx-2 flex-row" onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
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
              {/* A hidden label stays mounted, so that it is measured again when the language or the text size changes. */}
              <View className={clsx('items-center self-stretch', !hasLabels && 'h-0 overflow-hidden')}>
                <Text
                  variant={isCurrent ? 'captionStrong' : 'caption'}
                  color={isCurrent ? 'brand' : isReached ? 'ink' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  onLayout={({ nativeEvent: { layout } }) =>
                    setLabelWidths((widths) => ({ ...widths, [step]: layout.width }))
                  }
                >
                  {t(`terms.status.${step}`)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      {!hasLabels && (
        <Text variant="captionStrong" color="brand" className="text-center">
          {label}
        </Text>
      )}
    </View>
  );
}

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDay, formatPattern } from '@/format/timeText';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { getPillClassName } from './Input';
import { useNow } from './NowContext';
import { StepButton } from './StepButton';
import { Text } from './Text';

const MINUTE_STEP_MS = 5 * millisecondsInMinute;
/** The server takes a time that is over 30 days old for a wrong clock. */
const MAX_AGE_MS = 29 * millisecondsInDay;

function floorToMinuteStep(time: number): number {
  return time - (time % MINUTE_STEP_MS);
}

interface DateTimeDialogProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
}

/** Picks a recent time with large buttons, which work in gloves where the system's wheels do not. */
export function DateTimeDialog({ title, value, onConfirm, onClose }: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [time, setTime] = useState(Date.parse(value));
  const timestamp = new Date(time).toISOString();
  const steppers = [
    {
      label: t('time.day'),
      text: formatDay(timestamp, now),
      earlier: time - millisecondsInDay,
      later: time + millisecondsInDay,
    },
    {
      label: t('time.hour'),
      text: formatPattern(time, 'HH'),
      earlier: time - millisecondsInHour,
      later: time + millisecondsInHour,
    },
    {
      label: t('time.minute'),
      text: formatPattern(time, 'mm'),
      earlier: floorToMinuteStep(time - millisecondsInMinute),
      later: floorToMinuteStep(time) + MINUTE_STEP_MS,
    },
  ];

  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirmation={{ label: t('common.confirm'), onPress: () => onConfirm(timestamp) }}
    >
      {steppers.map(({ label, text, earlier, later }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Text variant="label" color="secondary" className="w-16">
            {label}
          </Text>
          <View className={`flex-1 ${getPillClassName(false)}`}>
            <StepButton
              direction="decrease"
              label={label}
              isDisabled={earlier < now - MAX_AGE_MS}
              onPress={() => setTime(earlier)}
            />
            <Text variant="bodyStrong" className="flex-1 text-center">
              {text}
            </Text>
            <StepButton
              direction="increase"
              label={label}
              isDisabled={time >= now}
              onPress={() => setTime(Math.min(later, now))}
            />
          </View>
        </View>
      ))}
      <Button isCompact variant="tint" icon="clock-outline" label={t('time.now')} onPress={() => setTime(now)} />
    </Dialog>
  );
}

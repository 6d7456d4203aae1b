import { getHours, getMinutes } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toBusinessClock } from '@/domain/businessTime';
import { formatDay } from '@/format/timeText';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { getPillClassName } from './Input';
import { useNow } from './NowContext';
import { StepButton } from './StepButton';
import { Text } from './Text';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MINUTE_STEP_MS = 5 * MINUTE_MS;
/** The server takes a time that is over 30 days old for a wrong clock. */
const MAX_AGE_MS = 29 * DAY_MS;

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
  const clockTime = toBusinessClock(time);
  const padDigits = (number: number): string => String(number).padStart(2, '0');
  const steppers = [
    { label: t('time.day'), text: formatDay(timestamp, now), earlier: time - DAY_MS, later: time + DAY_MS },
    { label: t('time.hour'), text: padDigits(getHours(clockTime)), earlier: time - HOUR_MS, later: time + HOUR_MS },
    {
      label: t('time.minute'),
      text: padDigits(getMinutes(clockTime)),
      earlier: (Math.ceil((Math.floor(time / MINUTE_MS) * MINUTE_MS) / MINUTE_STEP_MS) - 1) * MINUTE_STEP_MS,
      later: (Math.floor(time / MINUTE_STEP_MS) + 1) * MINUTE_STEP_MS,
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

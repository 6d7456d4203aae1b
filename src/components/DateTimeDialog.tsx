import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { countBusinessDaysAgo } from '@/domain/businessTime';
import { formatClockTime, formatDay } from '@/format/timeText';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { PickerButton } from './fields/PickerButton';
import { ErrorHint } from './Hint';
import { getPillClassName } from './Input';
import { useNow } from './NowContext';
import { StepButton } from './StepButton';
import { Text } from './Text';

/** The server takes a time that is over 30 days old for a wrong clock. */
const MAX_AGE_MS = 29 * millisecondsInDay;

interface DateTimeDialogProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
}

/** Picks a recent day with a stepper, and its time with the phone's own picker. */
export function DateTimeDialog({ title, value, onConfirm, onClose }: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const now = useNow();
  const [time, setTime] = useState(Date.parse(value));
  const timestamp = new Date(time).toISOString();
  // now lags by some seconds, so the current minute can be after it.
  const isInFuture = time > now + millisecondsInMinute;

  function confirmTime(): void {
    if (!isInFuture) onConfirm(timestamp);
  }

  return (
    <Dialog title={title} onClose={onClose} confirmation={{ label: t('common.confirm'), onPress: confirmTime }}>
      <View className={getPillClassName(false)}>
        <StepButton
          direction="decrease"
          label={t('time.day')}
          isDisabled={time - millisecondsInDay < now - MAX_AGE_MS}
          onPress={() => setTime(time - millisecondsInDay)}
        />
        <Text variant="bodyStrong" className="flex-1 text-center">
          {formatDay(timestamp, now)}
        </Text>
        <StepButton
          direction="increase"
          label={t('time.day')}
          isDisabled={countBusinessDaysAgo(time, now) <= 0}
          onPress={() => setTime(time + millisecondsInDay)}
        />
      </View>
      <TimePicker
        time={time}
        onChange={setTime}
        renderButton={(openPicker) => (
          <PickerButton
            label={title}
            icon="clock-outline"
            text={formatClockTime(timestamp)}
            trailingIcon="pencil-outline"
            isInvalid={isInFuture}
            onPress={openPicker}
          />
        )}
      />
      <ErrorHint text={isInFuture ? t('time.inFuture') : undefined} />
      <Button isCompact variant="tint" icon="clock-outline" label={t('time.now')} onPress={() => setTime(now)} />
    </Dialog>
  );
}

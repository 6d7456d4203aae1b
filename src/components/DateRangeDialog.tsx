import { UTCDate } from '@date-fns/utc';
import { clsx } from 'clsx';
import { addMonths, eachDayOfInterval, endOfISOWeek, endOfMonth, format, startOfISOWeek, startOfMonth } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDays, getDayStart, toBusinessDate } from '@/domain/dateRange';
import { formatDate, formatDateRange, formatPattern } from '@/format/timeText';
import type { ColorName } from '@/theme';
import type { DateRange } from '@/types/ranges';

import { Dialog } from './Dialog';
import { ErrorHint, Hint } from './Hint';
import { useNow } from './NowContext';
import { Pressable } from './Pressable';
import { StepButton } from './StepButton';
import { Text } from './Text';

interface DateRangeDialogProps {
  value: DateRange;
  maxDayCount: number;
  onConfirm: (range: DateRange) => void;
  onClose: () => void;
}

/** Returns the dates of the whole weeks that cover a month. */
function listCalendarDates(month: UTCDate): string[] {
  const interval = { start: startOfISOWeek(startOfMonth(month)), end: endOfISOWeek(endOfMonth(month)) };
  return eachDayOfInterval(interval).map((day) => format(day, 'yyyy-MM-dd'));
}

export function DateRangeDialog({ value, maxDayCount, onConfirm, onClose }: DateRangeDialogProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = toBusinessDate(now);
  const [range, setRange] = useState(value);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const [month, setMonth] = useState(new UTCDate(value.to));
  const monthPrefix = format(month, 'yyyy-MM');
  const dates = listCalendarDates(month);
  const isTooLong = countDays(range) > maxDayCount;

  function chooseDate(date: string): void {
    const anchor = isChoosingEnd ? range.from : date;
    setRange(date < anchor ? { from: date, to: anchor } : { from: anchor, to: date });
    setIsChoosingEnd(!isChoosingEnd);
  }

  function confirmRange(): void {
    if (!isTooLong) onConfirm(range);
  }

  return (
    <Dialog
      title={formatDateRange(range, now)}
      confirmation={{ label: t('common.confirm'), onPress: confirmRange }}
      onClose={onClose}
    >
      <View className="flex-row items-center rounded-full bg-input">
        <StepButton direction="decrease" label={t('time.month')} onPress={() => setMonth(addMonths(month, -1))} />
        <Text variant="bodyStrong" className="flex-1 text-center">
          {formatPattern(getDayStart(`${monthPrefix}-01`), t('time.monthPattern'))}
        </Text>
        <StepButton
          direction="increase"
          label={t('time.month')}
          isDisabled={today.startsWith(monthPrefix)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="-mx-2 flex-row flex-wrap">
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="caption" color="secondary" className="w-[14.28%] pb-1 text-center">
            {formatPattern(getDayStart(date), 'EEEEEE')}
          </Text>
        ))}
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            range={range}
            isInMonth={date.startsWith(monthPrefix)}
            isDisabled={date > today}
            onPress={() => chooseDate(date)}
          />
        ))}
      </View>
      {isTooLong ? (
        <ErrorHint text={t('time.rangeTooLong', { count: countDays(range), limit: maxDayCount })} />
      ) : (
        <Hint text={t('time.rangeHint')} />
      )}
    </Dialog>
  );
}

interface DayButtonProps {
  date: string;
  range: DateRange;
  isInMonth: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({ date, range, isInMonth, isDisabled, onPress }: DayButtonProps): ReactNode {
  const now = useNow();
  const isRangeEnd = date === range.from || date === range.to;
  const isInRange = date >= range.from && date <= range.to;

  function getTextColor(): ColorName {
    if (isRangeEnd) return 'white';
    if (isDisabled) return 'input-border';
    return isInMonth ? 'ink' : 'secondary';
  }

  return (
    <Pressable
      isRepeatable
      role="button"
      aria-label={formatDate(getDayStart(date), now)}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-touch w-[14.28%] items-center justify-center rounded-xl active:opacity-70',
        isRangeEnd ? 'bg-brand' : isInRange ? 'bg-brand-tint' : 'bg-white',
      )}
    >
      <Text variant={isInRange ? 'bodyStrong' : 'body'} color={getTextColor()}>
        {Number(date.slice(-2))}
      </Text>
    </Pressable>
  );
}

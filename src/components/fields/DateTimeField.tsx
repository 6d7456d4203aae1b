import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '@/format/timeText';

import { DateTimeDialog } from '../DateTimeDialog';
import { useNow } from '../NowContext';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { type FieldProps, useField } from './useField';

/** An RFC 3339 time. The empty string stands for the moment at which the form is saved. */
export function DateTimeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { value, onChange, focusRef, errorText } = useField<string, Values, Output>(props);
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: string): void {
    onChange(time);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={props.label} errorText={errorText} focusRef={focusRef}>
      <PickerButton
        label={props.label}
        icon="clock-outline"
        text={value ? formatDayAndTime(value, now) : t('time.now')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          title={props.label}
          value={value || new Date(now).toISOString()}
          onConfirm={confirmTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

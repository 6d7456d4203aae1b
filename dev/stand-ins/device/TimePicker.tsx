import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimePickerProps } from '@/device/types';
import { toBusinessClock } from '@/domain/businessTime';

/** Two lists stand in for the phone's wheels. */
export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const clock = toBusinessClock(time);
  const units = [
    { label: t('time.hour'), value: clock.getHours(), optionCount: 24, unitMs: millisecondsInHour },
    { label: t('time.minute'), value: clock.getMinutes(), optionCount: 60, unitMs: millisecondsInMinute },
  ];

  return (
    <div className="time-picker">
      {units.map(({ label, value, optionCount, unitMs }) => (
        <label key={label}>
          {label}
          <select value={value} onChange={({ target }) => onChange(time + (Number(target.value) - value) * unitMs)}>
            {Array.from({ length: optionCount }, (_, index) => (
              <option key={index} value={index}>
                {String(index).padStart(2, '0')}
              </option>
            ))}
          </select>
        </label>
      ))}
    </div>
  );
}

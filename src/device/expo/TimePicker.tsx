import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getLanguage, type Language } from '@/i18n';

import type { TimePickerProps } from '../types';

const BUSINESS_TIME_ZONE = 'Asia/Shanghai';
/** iOS takes the 24-hour clock from the locale. */
const locales: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

/** Wheels on iOS. Android's clock exists only as a dialog, which a button opens. */
export function TimePicker({ time, onChange, renderButton }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const options = {
    mode: 'time',
    value: new Date(time),
    timeZoneName: BUSINESS_TIME_ZONE,
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...options} display="spinner" themeVariant="light" locale={locales[getLanguage()]} />;
  }
  return renderButton(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
    }),
  );
}

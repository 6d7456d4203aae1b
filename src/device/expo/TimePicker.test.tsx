import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TIME = Date.parse('2026-03-01T10:30:00+08:00');
const PICKED_TIME = Date.parse('2026-03-01T07:05:00+08:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_TIME, utcOffset: 480 } };
const onChange = jest.fn();

function renderPicker(platform: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <TimePicker
      time={TIME}
      onChange={onChange}
      renderButton={(openPicker) => <Text onPress={openPicker}>10:30</Text>}
    />,
  );
}

test('on Android the button opens a 24-hour clock in UTC+8, which reports the picked time', () => {
  renderPicker('android');

  fireEvent.press(screen.getByText('10:30'));
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0]!;
  options.onValueChange?.(CHANGE_EVENT, new Date(PICKED_TIME));

  expect(options).toMatchObject({ value: new Date(TIME), is24Hour: true, timeZoneName: 'Asia/Shanghai' });
  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});

test('on iOS the wheels are shown in UTC+8, and report the picked time', () => {
  renderPicker('ios');

  const [props] = jest.mocked(DateTimePicker).mock.calls[0]!;
  props.onValueChange?.(CHANGE_EVENT, new Date(PICKED_TIME));

  expect(props).toMatchObject({ value: new Date(TIME), display: 'spinner', timeZoneName: 'Asia/Shanghai' });
  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});

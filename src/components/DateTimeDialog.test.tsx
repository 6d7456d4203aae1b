import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceContext } from '@/device/DeviceContext';
import { i18n } from '@/i18n';

import { createDeviceProcess, createPhoneState } from '../../dev/testing/memoryDevice';
import { DateTimeDialog } from './DateTimeDialog';
import { NowContext } from './NowContext';

const NOW = Date.parse('2026-03-02T10:00:00+08:00');

test('a time that is still to come is explained and not confirmed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = jest.fn();
  await renderAsync(
    <DeviceContext value={createDeviceProcess(createPhoneState()).device}>
      <NowContext value={NOW}>
        <DateTimeDialog title="Call time" value="2026-03-01T18:00:00+08:00" onConfirm={onConfirm} onClose={jest.fn()} />
      </NowContext>
    </DeviceContext>,
  );

  await fireEventAsync.press(screen.getByRole('button', { name: 'Increase Day' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(screen.getByText(i18n.t('time.inFuture'))).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

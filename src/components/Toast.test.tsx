import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DeviceContext } from '@/device/DeviceContext';
import { i18n } from '@/i18n';

import { createDeviceProcess, createPhoneState, type DeviceProcess } from '../../dev/testing/memoryDevice';
import { NativeModal } from './NativeModal';
import { dismissAlerts, LONG_DURATION_MS, showToast, ToastStack } from './Toast';
import { ToastLayoutProvider } from './ToastLayout';

jest.useFakeTimers();

let deviceProcess: DeviceProcess;

function Host({ isModalOpen = false }: { isModalOpen?: boolean }): ReactNode {
  return (
    <DeviceContext value={deviceProcess.device}>
      <ToastLayoutProvider>
        {isModalOpen && (
          <NativeModal title="Camera" onClose={jest.fn()}>
            {null}
          </NativeModal>
        )}
        <ToastStack />
      </ToastLayoutProvider>
    </DeviceContext>
  );
}

async function showAlerts(...titles: string[]): Promise<void> {
  await act(async () => titles.forEach((title) => showToast({ title, action: { label: 'Open', onPress: jest.fn() } })));
}

async function showConfirmation(title: string): Promise<void> {
  await act(async () => showToast({ title }));
}

async function expireToasts(): Promise<void> {
  await act(async () => jest.advanceTimersByTime(LONG_DURATION_MS));
}

function listTitles(): string[] {
  return screen.queryAllByText(/^(Alert|Saved)/).map(({ props }) => props.children);
}

beforeEach(async () => {
  deviceProcess = createDeviceProcess(createPhoneState());
  await renderAsync(<Host />);
});

test('two alerts at once are both shown', async () => {
  await showAlerts('Alert 1', 'Alert 2');

  expect(listTitles()).toEqual(['Alert 1', 'Alert 2']);
});

test('a third alert is shown once the first two have expired', async () => {
  await showAlerts('Alert 1', 'Alert 2', 'Alert 3');

  await expireToasts();

  expect(listTitles()).toEqual(['Alert 3']);
});

test('a confirmation replaces an earlier confirmation and no alert', async () => {
  await showAlerts('Alert 1');
  await showConfirmation('Saved 1');

  await showConfirmation('Saved 2');

  expect(listTitles()).toEqual(['Saved 2', 'Alert 1']);
});

test('an alert does not expire under a modal', async () => {
  await screen.rerenderAsync(<Host isModalOpen />);
  await showAlerts('Alert 1');

  await expireToasts();
  await screen.rerenderAsync(<Host />);

  expect(listTitles()).toEqual(['Alert 1']);
});

test('an alert does not expire in the background', async () => {
  await showAlerts('Alert 1');
  act(() => deviceProcess.emitSystemEvent('background'));

  await expireToasts();

  expect(listTitles()).toEqual(['Alert 1']);
});

test('Dismiss removes its alert without running the action', async () => {
  const onPress = jest.fn();
  await act(async () => showToast({ title: 'Alert 1', action: { label: 'Open', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.dismiss') }));

  expect(listTitles()).toEqual([]);
  expect(onPress).not.toHaveBeenCalled();
});

test('dismissAlerts also removes the queued alerts', async () => {
  await showAlerts('Alert 1', 'Alert 2', 'Alert 3');

  act(() => dismissAlerts());

  expect(listTitles()).toEqual([]);
});

test('dismissAlerts with a subject leaves the other alerts', async () => {
  await showAlerts('Alert 1');
  await act(async () =>
    showToast({ title: 'Alert 2', subjectId: 'case-a', action: { label: 'Open', onPress: jest.fn() } }),
  );

  act(() => dismissAlerts('case-a'));

  expect(listTitles()).toEqual(['Alert 1']);
});

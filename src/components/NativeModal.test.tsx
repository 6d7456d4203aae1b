import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { IOS_PRESENTATION_DELAY_MS, NativeModal } from './NativeModal';

jest.useFakeTimers();

function renderModal(platform: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <NativeModal title="Camera" onClose={jest.fn()}>
      <Text>Content</Text>
    </NativeModal>,
  );
}

test('a modal opens at once on Android', () => {
  renderModal('android');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a modal opens on iOS only after the presentation delay', () => {
  renderModal('ios');
  expect(screen.queryByText('Content')).toBeNull();

  act(() => jest.advanceTimersByTime(IOS_PRESENTATION_DELAY_MS));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

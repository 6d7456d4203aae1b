import '@/i18n';

import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapProvider, type TapPosition } from './DoubleTap';
import { StepButton } from './StepButton';

jest.useFakeTimers();

const FIRST_POSITION = { x: 100, y: 700 };
const onArrive = jest.fn();
const onIncrease = jest.fn();

/** Arrive takes the position of Accept, as on the case's screen. */
function Controls(): ReactNode {
  const [isAccepted, setIsAccepted] = useState(false);
  return (
    <>
      <Button label={isAccepted ? 'Arrive' : 'Accept'} onPress={isAccepted ? onArrive : () => setIsAccepted(true)} />
      <StepButton direction="increase" label="Head" onPress={onIncrease} />
    </>
  );
}

function tapButton(name: string, { x, y }: TapPosition = FIRST_POSITION): void {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: x, pageY: y } });
}

function queryOverlay() {
  return screen.queryByTestId('double-tap-overlay', { includeHiddenElements: true });
}

beforeEach(async () => {
  await renderAsync(<Controls />, { wrapper: DoubleTapProvider });
});

test('a control ignores the second half of a double tap, which lands near the first', () => {
  tapButton('Accept');

  tapButton('Arrive', { x: 110, y: 685 });

  expect(onArrive).not.toHaveBeenCalled();
});

test('a control acts on a tap at the same position after the timeout', () => {
  tapButton('Accept');
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));

  tapButton('Arrive');

  expect(onArrive).toHaveBeenCalledTimes(1);
});

test('a control acts at once on a tap one touch target away', () => {
  tapButton('Accept');

  tapButton('Arrive', { x: 148, y: 700 });

  expect(onArrive).toHaveBeenCalledTimes(1);
});

test('a control acts at once on a screen reader’s press, which has no position', () => {
  tapButton('Accept');

  fireEvent.press(screen.getByRole('button', { name: 'Arrive' }), { nativeEvent: {} });

  expect(onArrive).toHaveBeenCalledTimes(1);
});

test('a stepper counts every one of several fast taps', () => {
  for (let index = 0; index < 3; index++) tapButton('Increase Head');

  expect(onIncrease).toHaveBeenCalledTimes(3);
  expect(queryOverlay()).toBeNull();
});

test('a stepper ignores the second half of a double tap on another control', () => {
  tapButton('Accept');

  tapButton('Increase Head');

  expect(onIncrease).not.toHaveBeenCalled();
});

test('an overlay covers the area around a tap until the timeout', () => {
  tapButton('Accept');
  expect(queryOverlay()).toHaveStyle({ left: 68, top: 668, width: 64, height: 64 });

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));

  expect(queryOverlay()).toBeNull();
});

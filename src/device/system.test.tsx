import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { system } from './system';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the app state %s, isInForeground is %s', (currentState, expected) => {
  Object.assign(AppState, { currentState });

  const actual = system.isInForeground();

  expect(actual).toBe(expected);
});

test('a visit to another app is one background and one foreground event', () => {
  const expected = ['background', 'foreground'];
  const actual: string[] = [];
  system.addListener((event) => actual.push(event));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.calls[0]!;

  for (const state of ['inactive', 'background', 'active'] as const) handleChange(state);

  expect(actual).toEqual(expected);
});

test('a change of network is reported', () => {
  const listener = jest.fn();
  system.addListener(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0]![0]({ isConnected: true } as NetInfoState);

  expect(listener).toHaveBeenCalledWith('networkChange');
});

import * as ExpoNotifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(ExpoNotifications);
const RESPONSE = { notification: { request: { identifier: 'case-a' } } } as ExpoNotifications.NotificationResponse;

test('the channel is created before the permission prompt', async () => {
  await notifications.requestPermission();

  const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(library.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelOrder!);
});

test('a notification is identified by its case and uses the created channel', async () => {
  await notifications.show({ caseId: 'case-a', title: 'New case', body: '3 pigs' });

  const [channelId] = library.setNotificationChannelAsync.mock.calls[0]!;
  const expected = expect.objectContaining({ identifier: 'case-a', trigger: { channelId } });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(expected);
});

test('a press reports the id of the case', () => {
  const listener = jest.fn();
  notifications.addPressListener(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0]![0](RESPONSE);

  expect(listener).toHaveBeenCalledWith('case-a');
});

test('the press that launched the app is reported and then cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();

  notifications.addPressListener(listener);

  expect(listener).toHaveBeenCalledWith('case-a');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

import * as ExpoNotifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(ExpoNotifications);
const [foregroundHandler] = library.setNotificationHandler.mock.calls[0]!;
const RESPONSE = {
  notification: { request: { content: { data: { caseId: 'case-a' } } } },
} as unknown as ExpoNotifications.NotificationResponse;

test('the channel is created before the permission prompt', async () => {
  await notifications.requestPermission();

  const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(library.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelOrder!);
});

test('a notification names its case, uses the created channel, and has no identifier that would replace another', async () => {
  await notifications.show({ caseId: 'case-a', title: 'New case', body: '3 pigs' });

  const [channelId] = library.setNotificationChannelAsync.mock.calls[0]!;
  const expected = { content: expect.objectContaining({ data: { caseId: 'case-a' } }), trigger: { channelId } };
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(expected);
});

test('a notification in the foreground sounds and stays in the list', async () => {
  const actual = await foregroundHandler?.handleNotification(RESPONSE.notification);

  expect(actual).toMatchObject({ shouldShowList: true, shouldPlaySound: true });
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

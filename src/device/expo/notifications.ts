import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/i18n';

import type { Notifications } from '../types';
import { toPermissionStatus } from './permission';

const CHANNEL_ID = 'assignments';

// In the foreground a toast stands in for the banner. Without a handler, the notification would be discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('permissions.notifications.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
  },

  async show({ caseId, title, body }) {
    await createChannel();
    // Each gets a new identifier, so that it does not replace an unread one of the same case.
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { caseId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  addPressListener(listener) {
    const handleResponse = (response: ExpoNotifications.NotificationResponse | null): void => {
      if (!response) return;
      ExpoNotifications.clearLastNotificationResponse();
      const caseId = response.notification.request.content.data?.caseId;
      if (typeof caseId === 'string') listener(caseId);
    };
    // A press that launched the app came before any listener.
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

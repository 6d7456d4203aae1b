import { Location as ExpoLocation, LocationProfile, LocationUpdatesHandle, type Position } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundLocation, TrackFix } from '../types';
import { toFix } from './location';
import { toPermissionStatus } from './permission';

/** The system keeps this name across updates of the app. */
const TASK_NAME = 'vehicle-track';
const KMH_PER_METRE_PER_SECOND = 3.6;

function toTrackFix(position: Position): TrackFix {
  const { speed, heading, horizontalAccuracy } = position;
  return {
    ...toFix(position),
    speedKmh: speed === null ? undefined : speed * KMH_PER_METRE_PER_SECOND,
    headingDegrees: heading ?? undefined,
    accuracyM: horizontalAccuracy ?? undefined,
  };
}

export const backgroundLocation: BackgroundLocation = {
  getPermission: async () => toPermissionStatus(await ExpoLocation.getBackgroundPermissions()),

  async requestPermission() {
    // Both systems offer "always" only to an app that already has "while in use".
    const foreground = await ExpoLocation.requestForegroundPermissions();
    return toPermissionStatus(foreground.granted ? await ExpoLocation.requestBackgroundPermissions() : foreground);
  },

  async start({ title, body }) {
    // The other profiles have a distance filter, under which a parked truck would go silent.
    const updates = new LocationUpdatesHandle(TASK_NAME).withProfile(LocationProfile.AUTOMOTIVE_NAVIGATION);
    if (!(await updates.hasStarted())) await updates.start();
    if (Platform.OS === 'android') {
      await ExpoLocation.ensureBackgroundSessionStarted({ notificationTitle: title, notificationBody: body });
    }
  },

  async stop() {
    const updates = new LocationUpdatesHandle(TASK_NAME);
    if (await updates.hasStarted()) await updates.stop();
    if (Platform.OS === 'android') await ExpoLocation.stopBackgroundSession();
  },

  setFixHandler(handleFix) {
    // defineLocationTask does not await its callback, so the system could suspend the app in the middle of a write.
    TaskManager.defineTask<Position>(TASK_NAME, async ({ data, error }) => {
      if (!error) await handleFix(toTrackFix(data));
    });
  },
};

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
  // An unknown measurement is null on iOS, and absent from Android's task data despite the type.
  const { speed, heading, horizontalAccuracy } = position;
  return {
    ...toFix(position),
    speedKmh: typeof speed === 'number' ? speed * KMH_PER_METRE_PER_SECOND : undefined,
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
    // hasStarted() only tells that the task is registered. On Android, start() also repeats a request that failed.
    await updates.start();
    if (Platform.OS === 'android') {
      await ExpoLocation.ensureBackgroundSessionStarted({ notificationTitle: title, notificationBody: body });
    }
    // Android accepts the request while location is switched off, and delivers once it is switched on.
    if (!ExpoLocation.hasLocationServicesEnabled()) throw new Error('location services are disabled');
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

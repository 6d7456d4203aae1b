import * as ClassicLocation from 'expo-location';
import { Location as ExpoLocation, LocationProfile, LocationUpdatesHandle, type Position } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundLocation, TrackFix, TrackingNotice } from '../types';
import { type Measurement, toFix, toKnownValue, toLocationPermissionStatus } from './location';

/** The system keeps this name across updates of the app. */
const TASK_NAME = 'vehicle-track';
const KMH_PER_METRE_PER_SECOND = 3.6;

/** expo-location/next delivers one position, and the classic API a batch. */
type TaskData = Position | { locations: ClassicLocation.LocationObject[] };

function toMeasurements(speed: Measurement, heading: Measurement, accuracy: Measurement): Partial<TrackFix> {
  return {
    speedKmh: toKnownValue(speed, KMH_PER_METRE_PER_SECOND),
    headingDegrees: toKnownValue(heading),
    accuracyM: toKnownValue(accuracy),
  };
}

function listTrackFixes(data: TaskData): TrackFix[] {
  if ('locations' in data) {
    return data.locations.map(({ coords, timestamp, mocked = false }) => ({
      ...toFix({ coordinates: coords, timestamp, mocked }),
      ...toMeasurements(coords.speed, coords.heading, coords.accuracy),
    }));
  }
  return [{ ...toFix(data), ...toMeasurements(data.speed, data.heading, data.horizontalAccuracy) }];
}

/**
 * Unlike the classic API, expo-location/next needs no Google Play services. Its task consumers are constructed by
 * reflection and it has no R8 rule for them, so app.json has one. Without it, start() rejects in a release build.
 */
async function startAndroidUpdates({ title, body }: TrackingNotice): Promise<void> {
  // The slower profiles have a distance filter, under which a parked truck would go silent.
  // On a task that is already registered, start() repeats a request that failed.
  await new LocationUpdatesHandle(TASK_NAME).withProfile(LocationProfile.AUTOMOTIVE_NAVIGATION).start();
  await ExpoLocation.ensureBackgroundSessionStarted({ notificationTitle: title, notificationBody: body });
  // Android accepts the request while location is switched off, and delivers once it is switched on.
  if (!ExpoLocation.hasLocationServicesEnabled()) throw new Error('location services are disabled');
}

/** iOS pauses the updates of expo-location/next while the phone is stationary, so each stop would be a route gap. */
function startIosUpdates(): Promise<void> {
  return ClassicLocation.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: ClassicLocation.Accuracy.Highest,
    activityType: ClassicLocation.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
}

export const backgroundLocation: BackgroundLocation = {
  getPermission: async () => toLocationPermissionStatus(await ExpoLocation.getBackgroundPermissions()),

  async requestPermission() {
    // Both systems offer "always" only to an app that already has "while in use".
    const foregroundStatus = toLocationPermissionStatus(await ExpoLocation.requestForegroundPermissions());
    if (foregroundStatus !== 'granted') return foregroundStatus;
    return toLocationPermissionStatus(await ExpoLocation.requestBackgroundPermissions());
  },

  start: (notice) => (Platform.OS === 'android' ? startAndroidUpdates(notice) : startIosUpdates()),

  async stop() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await TaskManager.unregisterTaskAsync(TASK_NAME);
    if (Platform.OS === 'android') await ExpoLocation.stopBackgroundSession();
  },

  setFixHandler(handleFix) {
    // defineLocationTask does not await its callback, so the system could suspend the app in the middle of a write.
    TaskManager.defineTask<TaskData>(TASK_NAME, async ({ data, error }) => {
      if (error) return;
      for (const fix of listTrackFixes(data)) await handleFix(fix);
    });
  },
};

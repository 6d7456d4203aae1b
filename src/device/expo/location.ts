// Unlike the classic API, expo-location/next works on phones without Google Play services.
import {
  Location as ExpoLocation,
  LocationAccuracy,
  type LocationPermissionResponse,
  LocationProfile,
  type Position,
} from 'expo-location/next';

import type { Fix, Location, PermissionStatus } from '../types';
import { toPermissionStatus } from './permission';

/** An unknown measurement is absent or null in expo-location/next, and negative in the classic API. */
export type Measurement = number | null | undefined;

export function toKnownValue(measurement: Measurement, factor = 1): number | undefined {
  return typeof measurement === 'number' && measurement >= 0 ? measurement * factor : undefined;
}

export function toFix({ coordinates, timestamp, mocked }: Pick<Position, 'coordinates' | 'timestamp' | 'mocked'>): Fix {
  return { lat: coordinates.latitude, lng: coordinates.longitude, timestamp, isMocked: mocked };
}

/** An approximate position is kilometres off, which is of no use for the arrival check or for a track. */
export function toLocationPermissionStatus(response: LocationPermissionResponse): PermissionStatus {
  return response.accuracy === LocationAccuracy.REDUCED ? 'blocked' : toPermissionStatus(response);
}

export const location: Location = {
  getPermission: async () => toLocationPermissionStatus(await ExpoLocation.getForegroundPermissions()),
  requestPermission: async () => toLocationPermissionStatus(await ExpoLocation.requestForegroundPermissions()),

  async getFix(timeoutMs) {
    const position = await ExpoLocation.getPosition({
      timeout: timeoutMs / 1000,
      profile: LocationProfile.OTHER_NAVIGATION,
    });
    return position ? { ...toFix(position), accuracyM: toKnownValue(position.horizontalAccuracy) } : undefined;
  },
};

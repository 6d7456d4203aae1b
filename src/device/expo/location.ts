// Unlike the classic API, expo-location/next works on phones without Google Play services.
import { Location as ExpoLocation, LocationProfile, type Position } from 'expo-location/next';

import type { Fix, Location } from '../types';
import { toPermissionStatus } from './permission';

export function toFix({ coordinates, timestamp, mocked }: Position): Fix {
  return { lat: coordinates.latitude, lng: coordinates.longitude, timestamp, isMocked: mocked };
}

export const location: Location = {
  getPermission: async () => toPermissionStatus(await ExpoLocation.getForegroundPermissions()),
  requestPermission: async () => toPermissionStatus(await ExpoLocation.requestForegroundPermissions()),

  async getFix(timeoutMs) {
    const position = await ExpoLocation.getPosition({
      timeout: timeoutMs / 1000,
      profile: LocationProfile.OTHER_NAVIGATION,
    });
    return position ? toFix(position) : undefined;
  },
};

// Unlike the classic API, expo-location/next works on phones without Google Play services.
import { Location as ExpoLocation, LocationProfile } from 'expo-location/next';

import type { Location } from '../types';
import { toPermissionStatus } from './permission';

export const location: Location = {
  getPermission: async () => toPermissionStatus(await ExpoLocation.getForegroundPermissions()),
  requestPermission: async () => toPermissionStatus(await ExpoLocation.requestForegroundPermissions()),

  async getFix(timeoutMs) {
    const position = await ExpoLocation.getPosition({
      timeout: timeoutMs / 1000,
      profile: LocationProfile.OTHER_NAVIGATION,
    });
    if (!position) return undefined;
    const { coordinates, timestamp, mocked } = position;
    return { lat: coordinates.latitude, lng: coordinates.longitude, timestamp, isMocked: mocked };
  },
};

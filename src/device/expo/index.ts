import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLeafletMapView } from '../map/createLeafletMapView';
import { system } from '../system';
import type { Device } from '../types';
import { backgroundLocation } from './backgroundLocation';
import { camera } from './camera';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { photoFiles } from './photoFiles';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { shareFile } from './shareFile';
import { SignaturePad } from './SignaturePad';
import { TimePicker } from './TimePicker';
import { WebViewPageHost } from './WebViewPageHost';

export const expoDevice: Device = {
  backgroundLocation,
  shareFile,
  camera,
  printer,
  SignaturePad,
  TimePicker,
  links,
  location,
  notifications,
  photoFiles,
  secureStorage,
  storage: AsyncStorage,
  system,
  MapView: createLeafletMapView(WebViewPageHost),
};

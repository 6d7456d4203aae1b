import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedDb from 'idb-keyval';

import { createLeafletMapView } from '@/device/map/createLeafletMapView';
import { system } from '@/device/system';
import type {
  BackgroundLocation,
  Device,
  Fix,
  Permission,
  PhotoFiles,
  SharedFile,
  System,
  TrackFix,
} from '@/device/types';

import { CameraPreview } from './CameraPreview';
import { logActivity, phoneControls, type PhoneState } from './controls';
import { FramePageHost } from './FramePageHost';
import { SignaturePad } from './SignaturePad';
import { TimePicker } from './TimePicker';

const TOKEN_KEY = 'dev/token';
const SIGNED_OUT_TOKENS_KEY = 'dev/signedOutTokens';
const DEVICE_TOKEN_KEY = 'dev/deviceToken';
const FIX_INTERVAL_MS = 1_000;

function createPermission(name: keyof PhoneState['permissions']): Permission {
  return {
    getPermission: async () => phoneControls.getState().permissions[name],
    async requestPermission() {
      const { permissions, willGrantPrompt } = phoneControls.getState();
      const status = willGrantPrompt ? 'granted' : 'blocked';
      phoneControls.update({ permissions: { ...permissions, [name]: status } });
      return status;
    },
  };
}

function readFix(): Fix | undefined {
  const { position } = phoneControls.getState();
  return position ? { ...position, timestamp: Date.now(), isMocked: false } : undefined;
}

async function readPhoto(photoId: string): Promise<Blob> {
  const blob = await indexedDb.get<Blob>(photoId);
  if (!blob) throw new Error(`the file of photo ${photoId} is missing`);
  return blob;
}

const photoFiles: PhotoFiles = {
  save: async (photoId, temporaryUri) => indexedDb.set(photoId, await (await fetch(temporaryUri)).blob()),
  getUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  getUploadPart: readPhoto,
  remove: (photoId) => indexedDb.del(photoId),
};

/** The browser's own events, and those that the panel stands in for. */
const previewSystem: System = {
  ...system,
  isInForeground: () => phoneControls.getState().isInForeground,
  addListener(listener) {
    let previous = phoneControls.getState();
    const unsubscribeFromPanel = phoneControls.subscribe(() => {
      const [before, after] = [previous, phoneControls.getState()];
      previous = after;
      if (after.isAirplaneMode !== before.isAirplaneMode) listener('networkChange');
      // A permission is changed in Settings, from which the user then returns.
      if (after.isInForeground !== before.isInForeground || after.permissions !== before.permissions) {
        listener(after.isInForeground ? 'foreground' : 'background');
      }
    });
    const unsubscribeFromBrowser = system.addListener(listener);
    return () => {
      unsubscribeFromPanel();
      unsubscribeFromBrowser();
    };
  },
};

function createBackgroundLocation(): BackgroundLocation {
  let fixHandler: ((fix: TrackFix) => Promise<void>) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function deliverFix(): void {
    const fix = readFix();
    if (fix) void fixHandler?.({ ...fix, speedKmh: 0, accuracyM: 8 });
  }

  return {
    ...createPermission('backgroundLocation'),
    setFixHandler: (handleFix) => (fixHandler = handleFix),
    start: async () => void (timer ??= setInterval(deliverFix, FIX_INTERVAL_MS)),
    async stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}

/** The browser's download stands in for the share sheet. */
async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A new tab stands in for the printer and the PDF. */
async function openPage(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const previewDevice: Device = {
  photoFiles,
  backgroundLocation: createBackgroundLocation(),
  shareFile: downloadFile,
  printer: { printHtml: openPage, sharePdf: openPage },
  SignaturePad,
  TimePicker,
  storage: AsyncStorage,
  system: previewSystem,
  MapView: createLeafletMapView(FramePageHost),
  camera: { ...createPermission('camera'), Preview: CameraPreview },
  location: {
    ...createPermission('location'),
    getFix: async () => readFix(),
  },
  secureStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    getSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]') as string[],
    setSignedOutTokens: async (tokens) => localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
    getDeviceToken: async () => localStorage.getItem(DEVICE_TOKEN_KEY),
    setDeviceToken: async (token) => localStorage.setItem(DEVICE_TOKEN_KEY, token),
  },
  links: {
    async openUrl(url) {
      if (url.startsWith('tel:') && !phoneControls.getState().canDial) return false;
      logActivity(`Opened ${url}`);
      return true;
    },
    openSettings: async () => logActivity('Opened Settings'),
  },
  notifications: {
    ...createPermission('notifications'),
    show: async ({ title, body }) => logActivity(`Notification: ${title}. ${body}`),
    addPressListener: () => () => undefined,
  },
};

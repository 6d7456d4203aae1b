import { randomUUID } from 'node:crypto';

import type {
  CaseNotification,
  Device,
  KeyValueStorage,
  Location,
  Permission,
  PermissionStatus,
  PhotoFiles,
  SystemEvent,
  TrackFix,
} from '@/device/types';

/** Android stores a larger value, and then fails every read that includes it. */
export const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

/** What a phone keeps through a restart of the app. Tests read and change it directly. */
export interface PhoneState {
  storage: Map<string, string>;
  /** A write is refused, as on a full disk, if one of its keys matches. */
  refusedWriteKeys?: RegExp;
  refusedReadKeys?: RegExp;
  /** The app is killed just before the first write or removal with a matching key. The field is then cleared. */
  fatalWriteKeys?: RegExp;
  token: string | null;
  signedOutTokens: string[];
  deviceToken: string | null;
  /** The camera's output, by URI. The system may clear it at any time. */
  temporaryFiles: Map<string, Blob>;
  /** Durable files, by photo id. */
  photoFiles: Map<string, Blob>;
  notifications: CaseNotification[];
  isInForeground: boolean;
  locationPermission: PermissionStatus;
  getFix: Location['getFix'];
  /** Whether background location updates are on. */
  isTracking: boolean;
  /** Delivers a background fix to the running app. */
  handleFix?: (fix: TrackFix) => Promise<void>;
  /** Secure storage throws, as it can on a locked phone. */
  isKeychainLocked?: boolean;
}

/** The device as one run of the app sees it. */
export interface DeviceProcess {
  device: Device;
  emitSystemEvent: (event: SystemEvent) => void;
  /** Makes every later storage call hang without effect, so that code of the killed run changes nothing. */
  kill: () => void;
}

type RunCall = <Result>(call: () => Result) => Promise<Result>;

export function createPhoneState(): PhoneState {
  return {
    storage: new Map(),
    token: null,
    signedOutTokens: [],
    deviceToken: null,
    temporaryFiles: new Map(),
    photoFiles: new Map(),
    notifications: [],
    isInForeground: true,
    locationPermission: 'granted',
    getFix: async () => undefined,
    isTracking: false,
  };
}

export function createDeviceProcess(state: PhoneState): DeviceProcess {
  const systemListeners = new Set<(event: SystemEvent) => void>();
  let isKilled = false;
  const runCall: RunCall = async (call) => (isKilled ? new Promise<never>(() => undefined) : call());
  const grantedPermission = createPermission(() => 'granted');

  const device: Device = {
    storage: createStorage(state, runCall, () => (isKilled = true)),
    photoFiles: createPhotoFiles(state, runCall),
    secureStorage: {
      getToken: () =>
        runCall(() => {
          if (state.isKeychainLocked) throw new Error('the keychain is locked');
          return state.token;
        }),
      setToken: (token) => runCall(() => void (state.token = token)),
      deleteToken: () => runCall(() => void (state.token = null)),
      getSignedOutTokens: () => runCall(() => state.signedOutTokens),
      setSignedOutTokens: (tokens) => runCall(() => void (state.signedOutTokens = tokens)),
      getDeviceToken: () => runCall(() => state.deviceToken),
      setDeviceToken: (token) => runCall(() => void (state.deviceToken = token)),
    },
    location: { ...createPermission(() => state.locationPermission), getFix: (timeoutMs) => state.getFix(timeoutMs) },
    notifications: {
      ...grantedPermission,
      show: (notification) => runCall(() => void state.notifications.push(notification)),
      addPressListener: () => () => undefined,
    },
    system: {
      createId: randomUUID,
      getLanguageCode: () => 'en',
      isInForeground: () => state.isInForeground,
      addListener(listener) {
        systemListeners.add(listener);
        return () => systemListeners.delete(listener);
      },
    },
    backgroundLocation: {
      ...createPermission(() => state.locationPermission),
      start: () => runCall(() => void (state.isTracking = true)),
      stop: () => runCall(() => void (state.isTracking = false)),
      setFixHandler: (handleFix) => void (state.handleFix = handleFix),
    },
    shareFile: async () => undefined,
    printer: { printHtml: async () => undefined, sharePdf: async () => undefined },
    SignaturePad: () => null,
    TimePicker: () => null,
    camera: { ...grantedPermission, Preview: () => null },
    links: { openUrl: async () => true, openSettings: async () => undefined },
    MapView: () => null,
  };

  return {
    device,

    emitSystemEvent(event) {
      if (event !== 'networkChange') state.isInForeground = event === 'foreground';
      systemListeners.forEach((listener) => listener(event));
    },

    kill() {
      isKilled = true;
    },
  };
}

function createPermission(getStatus: () => PermissionStatus): Permission {
  return { getPermission: async () => getStatus(), requestPermission: async () => getStatus() };
}

function createStorage(state: PhoneState, runCall: RunCall, kill: () => void): KeyValueStorage {
  function runWrite(keys: readonly string[], write: () => void): Promise<void> {
    if (keys.some((key) => state.fatalWriteKeys?.test(key))) {
      state.fatalWriteKeys = undefined;
      kill();
    }
    return runCall(write);
  }

  return {
    getAllKeys: () => runCall(() => [...state.storage.keys()]),
    multiRemove: (keys) => runWrite(keys, () => keys.forEach((key) => state.storage.delete(key))),

    multiGet: (keys) =>
      runCall(() => {
        if (keys.some((key) => state.refusedReadKeys?.test(key))) throw new Error('storage refused the read');
        const entries = keys.map((key) => [key, state.storage.get(key) ?? null] as const);
        if (entries.some(([, value]) => Buffer.byteLength(value ?? '') > MAX_READABLE_BYTE_COUNT)) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return entries;
      }),

    multiSet: (entries) =>
      runWrite(
        entries.map(([key]) => key),
        () => {
          if (entries.some(([key]) => state.refusedWriteKeys?.test(key))) throw new Error('storage refused the write');
          // The native side stores UTF-8.
          entries.forEach(([key, value]) => state.storage.set(key, Buffer.from(value).toString()));
        },
      ),
  };
}

function createPhotoFiles({ photoFiles, temporaryFiles }: PhoneState, runCall: RunCall): PhotoFiles {
  return {
    save: (photoId, uri) => runCall(() => void photoFiles.set(photoId, getFile(temporaryFiles, uri))),
    getUri: (photoId) => runCall(() => `file:///photos/${photoId}.jpg`),
    getUploadPart: (photoId) => runCall(() => getFile(photoFiles, photoId)),
    remove: (photoId) => runCall(() => void photoFiles.delete(photoId)),
  };
}

function getFile(files: Map<string, Blob>, name: string): Blob {
  const file = files.get(name);
  if (!file) throw new Error(`file ${name} does not exist`);
  return file;
}

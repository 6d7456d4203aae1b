import type { ComponentType, ReactNode, Ref } from 'react';

import type { Stroke } from '@/domain/signature';
import type { Position } from '@/types/position';

import type { MapViewProps } from './map/types';

/** `askable` can still show the system prompt. `blocked` can only be changed in Settings. */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

export interface Permission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary image. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called many times a second while a code is in view. */
  onCodeScanned?: (text: string) => void;
}

export interface Camera extends Permission {
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Fix extends Position {
  /** When the fix was taken, in epoch milliseconds. It can be of any age. */
  timestamp: number;
  isMocked: boolean;
  accuracyM?: number;
}

export interface Location extends Permission {
  /** Waits up to timeoutMs for a new fix, then resolves to the last known one, if any. */
  getFix: (timeoutMs: number) => Promise<Fix | undefined>;
}

export interface TrackFix extends Fix {
  speedKmh?: number;
  headingDegrees?: number;
}

export interface TrackingNotice {
  title: string;
  body: string;
}

/** Positions that keep coming while the app is in the background or has been killed. */
export interface BackgroundLocation extends Permission {
  /** Android shows notice for as long as the updates run. Starting again is harmless. Rejects while location is off. */
  start: (notice: TrackingNotice) => Promise<void>;
  stop: () => Promise<void>;
  /** Call it once while the entry module loads: the system may launch the app only to deliver a fix. */
  setFixHandler: (handleFix: (fix: TrackFix) => Promise<void>) => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export interface Printer {
  printHtml: (html: string) => Promise<void>;
  sharePdf: (html: string, fileName: string) => Promise<void>;
}

export interface SignaturePadProps {
  /** Called after each stroke with the whole drawing, as the data URI of an opaque image. */
  onChange: (dataUri: string) => void;
  /** Called after each stroke with all strokes so far. */
  onStrokesChange: (strokes: Stroke[]) => void;
}

/** Picks the hour and the minute in UTC+8, and keeps the day. Times are in epoch milliseconds. */
export interface TimePickerProps {
  time: number;
  onChange: (time: number) => void;
  /** Draws the control that opens the picker, on a platform whose picker is a dialog. */
  renderButton: (openPicker: () => void) => ReactNode;
}

/** What FormData accepts as a file: React Native's descriptor, or a Blob. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/** Durable storage for photos that the server does not have yet. */
export interface PhotoFiles {
  save: (photoId: string, temporaryUri: string) => Promise<void>;
  getUri: (photoId: string) => Promise<string>;
  getUploadPart: (photoId: string) => Promise<UploadPart>;
  remove: (photoId: string) => Promise<void>;
}

export interface SecureStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** The tokens of sessions that the user has left and the server has yet to end. */
  getSignedOutTokens: () => Promise<string[]>;
  setSignedOutTokens: (tokens: string[]) => Promise<void>;
  /** The token by which the server knows this phone at sign-in. It outlasts every session. */
  getDeviceToken: () => Promise<string | null>;
  setDeviceToken: (token: string) => Promise<void>;
}

export interface Links {
  /** Resolves to false if no app on the phone handles url. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export interface CaseNotification {
  caseId: string;
  title: string;
  body: string;
}

export interface Notifications extends Permission {
  show: (notification: CaseNotification) => Promise<void>;
  /** Returns the function that unsubscribes listener. */
  addPressListener: (listener: (caseId: string) => void) => () => void;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export type SystemEvent = 'foreground' | 'background' | 'networkChange';

export interface System {
  createId: () => string;
  getLanguageCode: () => string | null;
  isInForeground: () => boolean;
  /** Returns the function that unsubscribes listener. */
  addListener: (listener: (event: SystemEvent) => void) => () => void;
}

/** Everything that the app needs from a phone. The entry point supplies it. */
export interface Device {
  camera: Camera;
  location: Location;
  backgroundLocation: BackgroundLocation;
  /** Opens the phone's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  printer: Printer;
  SignaturePad: ComponentType<SignaturePadProps>;
  TimePicker: ComponentType<TimePickerProps>;
  photoFiles: PhotoFiles;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  system: System;
  links: Links;
  notifications: Notifications;
  MapView: ComponentType<MapViewProps>;
}

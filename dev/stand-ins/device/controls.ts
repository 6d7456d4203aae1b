import { useSyncExternalStore } from 'react';

import type { PermissionStatus } from '@/device/types';
import type { Position } from '@/types/position';

/** The state of the pretend phone. The preview's panel and the Playwright tests set it. */
export interface PhoneState {
  /** Null while the phone has no fix. */
  position: Position | null;
  permissions: Record<'camera' | 'location' | 'backgroundLocation' | 'notifications', PermissionStatus>;
  /** The user's answer to a system prompt. */
  willGrantPrompt: boolean;
  canDial: boolean;
  isAirplaneMode: boolean;
  isInForeground: boolean;
  /** The code in front of the camera. The next open scanner reads it. */
  codeInView: string;
  /** What the app has asked the phone to do, newest last. */
  activity: string[];
}

export interface PhoneControls {
  getState: () => PhoneState;
  update: (changes: Partial<PhoneState>) => void;
  subscribe: (listener: () => void) => () => void;
}

const STORAGE_KEY = 'dev/phone';
const MAX_ACTIVITY_COUNT = 6;
const listeners = new Set<() => void>();

let state: PhoneState = {
  position: { lat: 30.0129, lng: 115.6896 },
  permissions: { camera: 'granted', location: 'granted', backgroundLocation: 'granted', notifications: 'granted' },
  willGrantPrompt: true,
  canDial: true,
  isAirplaneMode: false,
  isInForeground: true,
  codeInView: '',
  activity: [],
  // A reload stands for an app restart, which leaves the phone as it was.
  ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PhoneState>),
};

export const phoneControls: PhoneControls = {
  getState: () => state,

  update(changes) {
    state = { ...state, ...changes };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    listeners.forEach((listener) => listener());
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(phoneControls.subscribe, phoneControls.getState);
}

export function logActivity(text: string): void {
  phoneControls.update({ activity: [...state.activity, text].slice(-MAX_ACTIVITY_COUNT) });
}

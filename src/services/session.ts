import { createApiClient } from '@/api/client';
import type { Device } from '@/device/types';
import type { AppStore } from '@/store';
import { reachabilityChanged } from '@/store/connection';
import { sessionEnded, userLoaded } from '@/store/session';
import type { Credentials, Session, User } from '@/types/api';

import { runInBackground } from './background';
import type { Clock } from './clock';
import { createCollection } from './collection';
import { openStoredProfile, readStoredSession } from './storedSession';
import { startSyncing } from './syncing';
import type { TrackRecorder } from './track/recorder';
import type { UserContext } from './userContext';
import { loadUserServices, type UserServices } from './userServices';

export interface SessionDependencies {
  apiUrl: string;
  device: Device;
  store: AppStore;
  clock: Clock;
  trackRecorder: TrackRecorder;
}

export interface SessionService {
  /** Resumes the stored session, if there is one, without waiting for the server. */
  restore: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Unsent work stays on the phone until the same user signs in again. */
  signOut: () => Promise<void>;
  /** Stops all background work and leaves the session stored. */
  stop: () => void;
  getUserServices: () => UserServices | undefined;
}

export function createSessionService({
  apiUrl,
  device,
  store,
  clock,
  trackRecorder,
}: SessionDependencies): SessionService {
  const storedProfile = openStoredProfile(device.storage);
  let controller: AbortController | undefined;
  let userServices: UserServices | undefined;

  function createContext({ token, user }: Session, signal: AbortSignal): UserContext {
    const dispatch: UserContext['dispatch'] = (action) => {
      if (!signal.aborted) store.dispatch(action);
    };
    const api = createApiClient({
      baseUrl: apiUrl,
      getToken: () => token,
      onServerTime: clock.setServerTime,
      onReachabilityChange: (isReachable) => dispatch(reachabilityChanged(isReachable)),
      onUnauthorized: () => {
        if (!signal.aborted) runInBackground(endSession(user.username));
      },
    });
    return {
      user,
      api,
      device,
      clock,
      trackRecorder,
      dispatch,
      signal,
      getState: store.getState,
      openWork: (name) => createCollection(device.storage, `users/${user.id}/${name}/`),
      openCache: (name) => createCollection(device.storage, `users/${user.id}/cache/${getScopeKey(user)}/${name}/`),
    };
  }

  async function startSession(session: Session): Promise<void> {
    controller?.abort();
    controller = new AbortController();
    const context = createContext(session, controller.signal);
    try {
      const loadedServices = await loadUserServices(context);
      if (context.signal.aborted) return;
      userServices = loadedServices;
      context.dispatch(userLoaded(session.user));
      await loadedServices.caseCache.loadRemainingCases();
      if (context.signal.aborted) return;
      startSyncing(context, loadedServices, { apiUrl, token: session.token, store });
    } catch (error) {
      // What did load must not stay in the store for the next user.
      if (!context.signal.aborted) clearSession();
      throw error;
    }
    runInBackground(refreshProfile(context, session.token));
  }

  async function refreshProfile(context: UserContext, token: string): Promise<void> {
    const { api, dispatch, signal } = context;
    const user = await api.get('/auth/me');
    if (!signal.aborted) await storedProfile.save({ user });
    if (signal.aborted) return;
    if (getScopeKey(user) === getScopeKey(context.user)) return dispatch(userLoaded(user));
    // The services and caches were made for the former role and region.
    clearSession();
    await startSession({ token, user });
  }

  /** Stops the user's services and empties the store. The storage is left as it is. */
  function clearSession(expiredUsername?: string): void {
    controller?.abort();
    userServices = undefined;
    store.dispatch(sessionEnded({ expiredUsername }));
  }

  async function endSession(expiredUsername?: string): Promise<void> {
    clearSession(expiredUsername);
    await Promise.all([
      device.secureStorage.deleteToken(),
      storedProfile.remove(['user']),
      trackRecorder.stopRecording(),
    ]);
  }

  return {
    stop: () => controller?.abort(),
    getUserServices: () => userServices,

    async restore() {
      const session = await readStoredSession(device);
      if (session) await startSession(session);
      else store.dispatch(sessionEnded({}));
    },

    async signIn(credentials) {
      const api = createApiClient({ baseUrl: apiUrl, getToken: () => undefined, onServerTime: clock.setServerTime });
      const session = await api.post('/auth/login', { body: credentials });
      // The profile goes last: without it a stored token is never used, so it cannot be paired with another user.
      await storedProfile.remove(['user']);
      await device.secureStorage.setToken(session.token);
      await storedProfile.save({ user: session.user });
      await startSession(session);
    },

    async signOut() {
      if (userServices) runInBackground(userServices.api.post('/auth/logout'));
      await endSession();
    },
  };
}

function getScopeKey({ role, regionId, plantId = '' }: User): string {
  return [role, regionId, plantId].join(':');
}

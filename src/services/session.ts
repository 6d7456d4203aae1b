import { isApiFailure } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import type { Device } from '@/device/types';
import type { AppStore } from '@/store';
import { reachabilityChanged } from '@/store/connection';
import { type SessionEnd, sessionEnded, userLoaded } from '@/store/session';
import type { Credentials, Session, User } from '@/types/api';

import { runInBackground } from './background';
import type { Clock } from './clock';
import { createPendingSignOuts } from './pendingSignOuts';
import { eraseHeldCases, holdCachedCases } from './restore/heldCases';
import { readSessionEnd, readStoredSession, removeStoredSession, storeProfile, storeSession } from './storedSession';
import { startSyncing } from './syncing';
import { createTaskQueue } from './taskQueue';
import type { TrackRecorder } from './track/recorder';
import { createUserContext, type UserContext } from './userContext';
import { loadUserServices, type UserServices } from './userServices';
import { eraseCaches, getScopeKey } from './userStorage';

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
  /** Erases the caches. Unsent work stays on the phone until the same user signs in again. */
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
  const pendingSignOuts = createPendingSignOuts(apiUrl, device);
  // The end of one session must be stored, and its caches erased, before the next one is stored.
  const storeInOrder = createTaskQueue();
  let controller: AbortController | undefined;
  let active: { session: Session; services: UserServices } | undefined;

  function createContext({ token, user, epoch = 0 }: Session, signal: AbortSignal): UserContext {
    const dispatch: UserContext['dispatch'] = (action) => {
      if (!signal.aborted) store.dispatch(action);
    };
    const api = createApiClient({
      baseUrl: apiUrl,
      getToken: () => token,
      onServerTime: clock.setServerTime,
      onReachabilityChange: (isReachable) => dispatch(reachabilityChanged(isReachable)),
      onUnauthorized: (isAfterRestore) => {
        if (!signal.aborted) runInBackground(expireSession(user, isAfterRestore));
      },
    });
    return createUserContext({
      user,
      epoch,
      api,
      device,
      clock,
      trackRecorder,
      dispatch,
      signal,
      getState: store.getState,
    });
  }

  async function startSession(session: Session): Promise<void> {
    controller?.abort();
    controller = new AbortController();
    const context = createContext(session, controller.signal);
    try {
      const services = await loadUserServices(context);
      if (context.signal.aborted) return;
      active = { session, services };
      context.dispatch(userLoaded(session.user));
      await services.caseCache.loadRemainingCases();
      if (context.signal.aborted) return;
      startSyncing(context, services, { apiUrl, token: session.token, store });
    } catch (error) {
      // What did load must not stay in the store for the next user.
      if (!context.signal.aborted) clearSession();
      throw error;
    }
    runInBackground(storeInOrder(() => eraseCaches(device.storage, session.user)));
    runInBackground(refreshProfile(context, session));
  }

  async function refreshProfile({ api, dispatch, signal }: UserContext, session: Session): Promise<void> {
    const user = await api.get('/auth/me');
    if (!signal.aborted) await storeProfile(device, user);
    if (signal.aborted) return;
    if (getScopeKey(user) === getScopeKey(session.user)) return dispatch(userLoaded(user));
    // The services and caches were made for the former role and region.
    clearSession();
    await startSession({ ...session, user });
  }

  /** Stops the user's services and empties the store. The storage is left as it is. */
  function clearSession(end: SessionEnd = {}): void {
    controller?.abort();
    active = undefined;
    store.dispatch(sessionEnded(end));
  }

  async function removeSession(end: SessionEnd): Promise<void> {
    await Promise.all([removeStoredSession(device, end), trackRecorder.stopRecording()]).finally(() =>
      eraseCaches(device.storage),
    );
  }

  function expireSession(user: User, isAfterRestore: boolean): Promise<void> {
    const end = { expiredUsername: user.username, ...(isAfterRestore && { isAfterRestore }) };
    clearSession(end);
    return storeInOrder(async () => {
      // If this is cut short, the session stays stored, and the next launch gets the same 401.
      if (isAfterRestore) await holdCachedCases(device.storage, user);
      await removeSession(end);
    });
  }

  async function requestSession(credentials: Credentials): Promise<Session> {
    const api = createApiClient({ baseUrl: apiUrl, getToken: () => undefined, onServerTime: clock.setServerTime });
    const deviceToken = (await device.secureStorage.getDeviceToken()) ?? undefined;
    try {
      return await api.post('/auth/login', { body: { ...credentials, deviceToken } });
    } catch (error) {
      if (isApiFailure(error, 'account_not_enabled')) {
        await storeInOrder(() => eraseHeldCases(device.storage, credentials.username));
      }
      throw error;
    }
  }

  return {
    getUserServices: () => active?.services,

    stop() {
      controller?.abort();
      pendingSignOuts.stop();
    },

    async restore() {
      const session = await readStoredSession(device);
      pendingSignOuts.send();
      if (session) return startSession(session);
      store.dispatch(sessionEnded(await readSessionEnd(device)));
      // A crash can cut the erasure short, and the first release erased nothing.
      await storeInOrder(() => eraseCaches(device.storage));
    },

    async signIn(credentials) {
      const session = await requestSession(credentials);
      await storeInOrder(() => storeSession(device, session));
      await startSession(session);
    },

    signOut() {
      const token = active?.session.token;
      clearSession();
      return storeInOrder(async () => {
        try {
          if (token) await pendingSignOuts.add(token).then(pendingSignOuts.send);
        } finally {
          await removeSession({});
        }
      });
    },
  };
}

import type {AxiosInstance} from 'axios';
import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {SessionResponse} from '@frondlet/core/auth';
import type {ApiClient} from '../api/api.types';
import type {ApiError} from '../api/ApiError';
import {createApiClient} from '../api/client';
import {requestLogin, requestLogout} from '../api/endpoints/auth.api';
import type {ServerDataEvent} from '../appServices.types';
import type {DeviceServices} from '../device/device.types';
import {purgeRelatedData} from '../sync/erasure.service';
import {eraseFromDevice, listUnsentWork} from './accounts.service';
import {ActiveSession, type SessionContext} from './ActiveSession';
import {createAccount, DeviceRegistry, getStoreName} from './DeviceRegistry';
import {PlanCheckTimer} from './PlanCheckTimer';
import {parseServerUrl} from './serverUrl.utils';
import type {Session, SessionService, SessionState} from './session.types';
import {
  CREDENTIALS_LOCK_NAME,
  storeTokens,
  TOKENS_KEY,
} from './TokenAuthenticator';

/** Carries a message after each sign-in and sign-out. */
export const SESSION_CHANNEL_NAME = 'frondlet/session';

export function createSessionService(
  device: DeviceServices,
  transport: AxiosInstance,
  onServerData: (event: ServerDataEvent) => void,
): {session: SessionService; api: ApiClient} {
  const {coordinator} = device;
  const registry = new DeviceRegistry(device);
  const state = createStore<SessionState>(() => ({status: 'loading'}));
  const serverUrl = createStore(() => device.fixedServerUrl);
  let active: ActiveSession | undefined;

  const api = createApiClient(transport, () => ({
    serverUrl: active?.session.serverUrl ?? serverUrl.getState(),
    authenticator: active?.authenticator,
  }));
  const context: SessionContext = {
    device,
    transport,
    registry,
    planCheckTimer: new PlanCheckTimer(device.clock, registry),
    onStateChange: setState,
    onServerData,
    onRejection: endRejectedSession,
  };

  function setState(nextState: SessionState): void {
    if (!shallow(nextState, state.getState())) {
      state.setState(nextState, true);
    }
  }

  function closeSession(): ActiveSession | undefined {
    const closed = active;
    active = undefined;
    closed?.closeSession();
    return closed;
  }

  function openSession(session: Session): Promise<void> {
    if (closeSession()) {
      setState({status: 'loading'});
    }
    active = new ActiveSession(context, session);
    return active.openSession();
  }

  async function restoreSession(): Promise<void> {
    try {
      const session = await registry.readValue('session');
      serverUrl.setState(
        device.fixedServerUrl ?? (await registry.readValue('serverUrl')),
      );
      if (!session) {
        closeSession();
        setState({status: 'signedOut'});
      } else if (session.user.id !== active?.session.user.id) {
        await openSession(session);
      }
    } catch {
      closeSession();
      setState({status: 'blocked', reason: 'storeUnreadable'});
    }
  }

  async function startSession(response: SessionResponse): Promise<void> {
    const {user, organisation} = response;
    const session = {serverUrl: serverUrl.getState() ?? '', user, organisation};
    const account = createAccount(session);
    const otherAccounts = (await registry.listAccounts()).filter(
      other => getStoreName(other) !== getStoreName(account),
    );
    await storeTokens(device, response);
    await context.planCheckTimer.recordCheck();
    await registry.writeValues({
      session,
      accounts: [...otherAccounts, account],
      // The new cookie has replaced the one that was to be revoked.
      isLogoutPending: undefined,
    });
    coordinator.broadcastMessage(SESSION_CHANNEL_NAME, 'started');
    await openSession(session);
  }

  async function removeCredentials(session: Session): Promise<void> {
    // Another tab may have signed in as another user.
    if ((await registry.readValue('session'))?.user.id === session.user.id) {
      await registry.removeValue('session');
      coordinator.broadcastMessage(SESSION_CHANNEL_NAME, 'ended');
    }
    await device.secureStore.removeItem(TOKENS_KEY);
  }

  async function endRejectedSession({code, details}: ApiError): Promise<void> {
    const closed = closeSession();
    if (!closed) {
      return;
    }
    const {session, store} = closed;
    try {
      if (details?.isErased) {
        await store.clearDocuments();
        await purgeRelatedData(store, [session.user.id]);
        await eraseFromDevice(device, registry, session, [session.user.id]);
      }
      await removeCredentials(session);
    } finally {
      setState({
        status: 'signedOut',
        reason: code === 'user_inactive' ? 'userInactive' : 'sessionExpired',
      });
    }
  }

  async function revokeToken(refreshToken?: string): Promise<void> {
    await requestLogout(api, refreshToken);
    await registry.removeValue('isLogoutPending');
  }

  function completePendingLogout(): Promise<void> {
    return coordinator.runExclusive(CREDENTIALS_LOCK_NAME, async () => {
      if (await registry.readValue('isLogoutPending')) {
        await revokeToken();
      }
    });
  }

  async function signOut(): Promise<void> {
    const closed = closeSession();
    let refreshToken: string | undefined;
    try {
      if (device.usesRefreshCookie) {
        // With full storage, the immediate request below is the only attempt.
        await registry.writeValues({isLogoutPending: true}).catch(() => {});
      }
      if (closed) {
        // An unreadable keystore must not keep the session or its documents on the device.
        const tokens = await closed.authenticator
          .readTokens()
          .catch(() => undefined);
        refreshToken = tokens?.refreshToken;
        await removeCredentials(closed.session);
        await closed.store.clearDocuments();
        await device.imageCache.clearImages();
      }
    } finally {
      setState({status: 'signedOut'});
      // A phone has deleted its only copy of the token, and checkAccess retries for a cookie.
      await coordinator
        .runExclusive(CREDENTIALS_LOCK_NAME, () => revokeToken(refreshToken))
        .catch(() => {});
    }
  }

  const sessionService: SessionService = {
    state,
    serverUrl,
    restoreSession,
    startSession,
    signOut,
    closeSession,
    listUnsentWork: () => listUnsentWork(device, registry),
    setServerUrl: async text => {
      const result = parseServerUrl(text);
      if ('error' in result) {
        return result.error;
      }
      await registry.writeValues(result);
      serverUrl.setState(result.serverUrl);
      return 'saved';
    },
    signIn: async (email, password) => {
      const useCookie = device.usesRefreshCookie;
      await startSession(
        await coordinator.runExclusive(CREDENTIALS_LOCK_NAME, async () => {
          const response = await requestLogin(api, {
            email,
            password,
            useCookie,
          });
          await registry.removeValue('isLogoutPending');
          return response;
        }),
      );
    },
    checkAccess: async () => {
      if (!active && state.getState().status === 'blocked') {
        return restoreSession();
      }
      // The next call repeats whatever fails here.
      await (active?.checkAccess() ?? completePendingLogout()).catch(() => {});
    },
  };
  return {session: sessionService, api};
}

import { revokeSession } from './requests';
import {
  selectIsSignedIn,
  sessionEnded,
  sessionExpired,
  sessionRestored,
  sessionStarted,
} from './sessionSlice';
import { getServerNow } from '../../api';
import { createQueryPersistence } from '../../api/createQueryPersistence';
import { CURRENT_USER_KEY } from '../accounts/queries';

// The keychain entry of a token that was signed out on this device but not yet on the server.
const PENDING_REVOCATION = 'pendingRevocation';

/** Owns the session token, and erases an account's data from the device when its session ends. */
export function createSessionManager({ services, store, persistor, queryClient, apiClient }) {
  const { crashReports, keychain, push, storage } = services;
  const queryPersistence = createQueryPersistence(queryClient, storage);
  let token = null;

  /** Resumes the previous launch's session from the device alone, so it needs no network. */
  async function restoreSession() {
    await queryPersistence.restoreCache().catch(crashReports.captureError);
    token = await keychain.getToken();
    if (token) {
      queryPersistence.startSaving();
      store.dispatch(sessionRestored());
    } else {
      await expireSession();
    }
  }

  /** @param {import('../../api/schema').SessionResponse} session */
  async function startSession(session) {
    await queryPersistence.clearCache();
    await keychain.setToken(session.token);
    token = session.token;
    queryPersistence.startSaving();
    queryClient.setQueryData(CURRENT_USER_KEY, session.user);
    store.dispatch(sessionStarted({ userId: session.user.id, startedAt: getServerNow() }));
  }

  async function clearSession(action) {
    token = null;
    // The signed-in screens unmount first, so that none renders without its data.
    store.dispatch(action);
    await Promise.all([keychain.clearToken(), persistor.flush()]).finally(() =>
      Promise.all([queryPersistence.clearCache(), push.cancelAll()]),
    );
  }

  function clearDeletedAccount(deletedUserId) {
    return clearSession(sessionEnded({ deletedUserId }));
  }

  async function sendPendingRevocation() {
    const pendingToken = await keychain.getToken(PENDING_REVOCATION);
    if (!pendingToken) {
      return;
    }
    const isRevoked = await revokeSession(apiClient, pendingToken).then(
      () => true,
      error => error.status === 401 && error.hasErrorBody,
    );
    if (isRevoked) {
      await keychain.clearToken(PENDING_REVOCATION);
    }
  }

  /** Ends the session on the device at once, and on the server as soon as that is reachable. */
  function signOut() {
    if (token) {
      keychain
        .setToken(token, PENDING_REVOCATION)
        .then(sendPendingRevocation)
        .catch(crashReports.captureError);
    }
    return clearSession(sessionEnded());
  }

  async function expireSession() {
    if (selectIsSignedIn(store.getState())) {
      const userId = queryClient.getQueryData(CURRENT_USER_KEY)?.id;
      await clearSession(sessionExpired({ userId }));
    }
  }

  return {
    getToken: () => token,
    flushCache: queryPersistence.flushCache,
    restoreSession,
    startSession,
    signOut,
    sendPendingRevocation,
    clearDeletedAccount,
    expireSession,
  };
}

import { createApiClient } from '../api/createApiClient';
import { createLiveSocket } from '../api/createLiveSocket';
import { createQueryClient } from '../api/createQueryClient';
import { restoreServerClock } from '../api/serverClock';
import { watchStoreMembership } from '../features/accounts/watchStoreMembership';
import { createSessionManager } from '../features/auth/createSessionManager';
import { markServerUnreachable } from '../features/connectivity/reachability';
import { createStore } from '../redux/createStore';

/**
 * The objects that outlive any screen. The background task uses them too, without React.
 *
 * @typedef {ReturnType<typeof createRuntime>} Runtime
 */

function createRuntime(services, config) {
  const { store, persistor, rehydration } = createStore(services.storage);
  const queryClient = createQueryClient();
  watchStoreMembership({ queryClient, store });

  const apiClient = createApiClient({
    baseUrl: config.apiUrl,
    getToken: () => sessionManager.getToken(),
    onUnauthorized: () => sessionManager.expireSession(),
    onFailure(error, request) {
      services.crashReports.recordFailedRequest({ ...request, status: error.status });
      if (error.isUnreachable) {
        markServerUnreachable();
      }
    },
  });

  const sessionManager = createSessionManager({
    services,
    store,
    persistor,
    queryClient,
    apiClient,
  });

  const liveSocket = createLiveSocket({
    url: apiClient.getUri({ url: '/live' }).replace(/^http/, 'ws'),
    getToken: sessionManager.getToken,
    onUnauthorized: sessionManager.expireSession,
  });

  /** Resolves once the saved state is loaded. */
  const restoration = Promise.all([rehydration, restoreServerClock(services.storage)])
    .then(sessionManager.restoreSession)
    .catch(services.crashReports.captureError);

  return {
    services,
    store,
    persistor,
    queryClient,
    apiClient,
    sessionManager,
    liveSocket,
    restoration,
  };
}

const runtimes = new WeakMap();

/**
 * Returns the one runtime of `services`. On Android the headless task and every activity share a
 * JavaScript context, where two stores would overwrite each other's saved state.
 *
 * @returns {Runtime}
 */
export function getRuntime(services, config) {
  if (!runtimes.has(services)) {
    runtimes.set(services, createRuntime(services, config));
  }
  return runtimes.get(services);
}

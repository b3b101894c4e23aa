import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { createFakeApi } from './createFakeApi';
import { buildPage, buildPlayer } from './fixtures';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { getRuntime } from '../src/runtime/getRuntime';

const CONFIG = { apiUrl: 'https://api.turnout.test' };

function createDefaultRoutes(user) {
  const preferences = { remind24h: true, remind2h: true, pushToken: null };
  return {
    'GET /health/ready': {},
    'POST /auth/session/renewal': {},
    'DELETE /auth/session': null,
    'GET /me': user,
    'GET /me/notifications': buildPage([], { unreadCount: 0 }),
    'GET /me/registrations': buildPage(),
    'GET /me/reminder-preferences': () => preferences,
    'PATCH /me/reminder-preferences': ({ body }) => Object.assign(preferences, body),
  };
}

/**
 * Creates the app's real runtime on fake services and the fake API.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] Who signs in; a player by default. With `null` nobody does,
 * and a session saved in `serviceOptions.backingStorage` is resumed, as after a restart.
 * @param {object} [options.routes] See `createFakeApi`.
 * @param {object} [options.serviceOptions] See `createFakeServices`.
 * @param {boolean} [options.isOnline]
 * @param {[unknown[], unknown][]} [options.queryData] Saved data as `[queryKey, data]` pairs.
 * @param {object[]} [options.actions] Redux actions to dispatch after the sign-in.
 */
export async function createTestEnvironment({
  user = buildPlayer(),
  routes,
  serviceOptions,
  isOnline = true,
  queryData = [],
  actions = [],
} = {}) {
  const services = createFakeServices({ isOnline, ...serviceOptions });
  const api = createFakeApi({ ...createDefaultRoutes(user), ...routes });
  const runtime = getRuntime(services, CONFIG);
  runtime.apiClient.defaults.adapter = api.adapter;
  api.setReachable(isOnline);
  onlineManager.setOnline(isOnline);

  await runtime.restoration;
  if (user) {
    await runtime.sessionManager.startSession({ token: `token-${user.id}`, user });
  }
  queryData.forEach(([queryKey, data]) => runtime.queryClient.setQueryData(queryKey, data));
  actions.forEach(action => runtime.store.dispatch(action));

  /** Connects or disconnects the device, and the API with it. */
  function setOnline(value) {
    api.setReachable(value);
    return act(async () => services.controls.setOnline(value));
  }

  return { ...runtime, runtime, config: CONFIG, api, user, setOnline };
}

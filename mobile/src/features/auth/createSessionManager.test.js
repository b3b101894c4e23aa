import { buildErrorResponse, buildPlayer, createTestEnvironment } from '../../../testing';
import { runBackgroundSync } from '../notifications/backgroundSync';

const REVOCATION_ROUTE = 'DELETE /auth/session';

/** Signs out without a network, and then makes the API reachable again. */
async function signOutOffline(routes) {
  const environment = await createTestEnvironment({ isOnline: false, routes });
  await environment.sessionManager.signOut();
  environment.api.setReachable(true);
  return environment;
}

function getRevocationHeaders(api) {
  return api.getRequests(REVOCATION_ROUTE).map(({ headers }) => headers.Authorization);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('revokes a session that was signed out offline in the background task', async () => {
  const environment = await signOutOffline();

  await runBackgroundSync(environment);

  expect(getRevocationHeaders(environment.api)).toEqual([`Bearer token-${environment.user.id}`]);
});

test('revokes only the earlier token after another account signs in', async () => {
  const { api, sessionManager, user } = await signOutOffline({
    [REVOCATION_ROUTE]: buildErrorResponse(401),
  });
  await sessionManager.startSession({ token: 'next-token', user: buildPlayer() });

  await sessionManager.sendPendingRevocation();

  expect(getRevocationHeaders(api)).toEqual([`Bearer token-${user.id}`]);
  expect(sessionManager.getToken()).toBe('next-token');
});

test.each([
  ['stops', 'a success', null, 1],
  ['stops', 'status 401', buildErrorResponse(401), 1],
  ['repeats', 'status 500', buildErrorResponse(500), 2],
])('%s the revocation after %s', async (behaviour, description, response, expectedCount) => {
  const { api, sessionManager } = await signOutOffline({ [REVOCATION_ROUTE]: response });
  await sessionManager.sendPendingRevocation();

  await sessionManager.sendPendingRevocation();

  expect(getRevocationHeaders(api)).toHaveLength(expectedCount);
});

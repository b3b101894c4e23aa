import { createApiClient } from './createApiClient';
import { buildErrorResponse, createFakeApi } from '../../testing/createFakeApi';

function createClient(routes, options) {
  const api = createFakeApi(routes);
  const callbacks = { onUnauthorized: jest.fn(), onFailure: jest.fn() };
  const client = createApiClient({
    baseUrl: 'https://api.turnout.test',
    getToken: () => 'token-1',
    ...callbacks,
    ...options,
  });
  client.defaults.adapter = api.adapter;
  return { api, client, ...callbacks };
}

test('sends the token as a bearer header', async () => {
  const { api, client } = createClient({ 'GET /me': {} });

  await client.get('/me');

  expect(api.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer token-1');
});

test('gives a request a 10 second timeout', async () => {
  const { client } = createClient({ 'GET /me': {} });

  const response = await client.get('/me');

  expect(response.config.timeout).toBe(10_000);
});

test('repeats the key of a list parameter', () => {
  const { client } = createClient();

  const url = client.getUri({ url: '/events', params: { games: ['catan', 'azul'] } });

  expect(url).toBe('https://api.turnout.test/events?games=catan&games=azul');
});

test('rejects a 4xx response with the error body', async () => {
  const body = { code: 'event_full', message: 'This event is full.', details: { capacity: 8 } };
  const { client } = createClient({ 'GET /me': buildErrorResponse(409, body) });

  await expect(client.get('/me')).rejects.toMatchObject({
    ...body,
    status: 409,
    isUnreachable: false,
  });
});

test('rejects a request without a response as unreachable', async () => {
  const { api, client } = createClient();
  api.setReachable(false);

  await expect(client.get('/me')).rejects.toMatchObject({ status: null, isUnreachable: true });
});

test.each([502, 503, 504])('rejects status %i as unreachable', async status => {
  const { client } = createClient({ 'GET /me': buildErrorResponse(status) });

  await expect(client.get('/me')).rejects.toMatchObject({ isUnreachable: true });
});

test('rejects a successful response whose body is not JSON', async () => {
  const { client } = createClient();
  const respondWithHtml = async config => ({ status: 200, data: '<html>', headers: {}, config });

  await expect(client.get('/me', { adapter: respondWithHtml })).rejects.toMatchObject({
    name: 'ApiError',
  });
});

test('reports a failed request without its query parameters', async () => {
  const { client, onFailure } = createClient({ 'GET /events': buildErrorResponse(500) });

  await expect(client.get('/events', { params: { lat: 41.9, lng: -87.6 } })).rejects.toThrow();

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ status: 500 }), {
    method: 'GET',
    route: '/events',
  });
});

test('does not report a cancelled request', async () => {
  const controller = new AbortController();
  const { client, onFailure } = createClient({ 'GET /events': () => controller.abort() });

  await expect(client.get('/events', { signal: controller.signal })).rejects.toThrow();

  expect(onFailure).not.toHaveBeenCalled();
});

test('calls onUnauthorized when the current token is rejected', async () => {
  const { client, onUnauthorized } = createClient({ 'GET /me': buildErrorResponse(401) });

  await expect(client.get('/me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 without the API’s error code', async () => {
  const { client, onUnauthorized } = createClient({
    'GET /me': buildErrorResponse(401, { code: null }),
  });

  await expect(client.get('/me')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('ignores a 401 for a token that has been replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { client, onUnauthorized } = createClient(
    { 'GET /me': buildErrorResponse(401) },
    { getToken },
  );

  await expect(client.get('/me')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('rejects a response for a token that has been replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { client } = createClient({ 'PATCH /me': {} }, { getToken });

  await expect(client.patch('/me', {})).rejects.toMatchObject({ code: 'session_replaced' });
});

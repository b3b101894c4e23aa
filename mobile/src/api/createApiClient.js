import axios from 'axios';

import { ApiError } from './ApiError';
import { recordServerTime } from './serverClock';
import { SECOND_MS } from '../utils/durations';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Creates the axios instance that every request uses. A failed request rejects with `ApiError`.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized Called when the server rejects the current token.
 * @param {(error: ApiError, request: { method: string, route: string }) => void} [options.onFailure]
 */
export function createApiClient({ baseUrl, getToken, onUnauthorized, onFailure }) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A body that is not JSON, such as a proxy's page, fails instead of replacing saved data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    // The API takes a list as a repeated key: `games=a&games=b`.
    paramsSerializer: { indexes: null },
  });

  function prepareRequest(request) {
    const token = request.headers.Authorization ? null : getToken();
    if (token) {
      request.headers.Authorization = `Bearer ${token}`;
    }
    return { ...request, metadata: { token, sentAt: Date.now() } };
  }

  function handleResponse(response) {
    const { token, sentAt } = response.config.metadata;
    recordServerTime(response.headers['x-server-time'], sentAt);
    // A mutation would write one account's late response into the next account's cache.
    if (token && getToken() && token !== getToken()) {
      throw new ApiError({ status: response.status, code: 'session_replaced' });
    }
    return response;
  }

  function handleError(cause) {
    if (axios.isCancel(cause) || !axios.isAxiosError(cause)) {
      throw cause;
    }
    const { config: request, response } = cause;
    const { code, message, details } = response?.data ?? {};
    const error = new ApiError({ status: response?.status, code, message, details });
    onFailure?.(error, { method: request.method.toUpperCase(), route: request.url });
    // A late 401 for an earlier token must not end the session that replaced it.
    if (error.status === 401 && error.hasErrorBody && request.metadata.token === getToken()) {
      onUnauthorized();
    }
    throw error;
  }

  // Synchronous, so that a request carries the token of the moment when it was made.
  client.interceptors.request.use(prepareRequest, null, { synchronous: true });
  client.interceptors.response.use(handleResponse, handleError);
  return client;
}

import { AxiosError, CanceledError } from 'axios';

class ErrorResponse {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** A route's response with an error `status` and the API's error body. */
export function buildErrorResponse(
  status,
  { code = 'error', message = 'That didn’t work.', details = {} } = {},
) {
  return new ErrorResponse(status, { code, message, details });
}

/** Returns the path parameters when `route`, such as `GET /events/:eventId`, matches `request`. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

/**
 * An axios adapter that serves fixtures and repeats no server rule.
 *
 * @param {object} initialRoutes Maps a route to a response body, to `buildErrorResponse(…)`, or to a
 * function of `{ params, query, body, headers }` that returns or resolves to either.
 */
export function createFakeApi(initialRoutes = {}) {
  const routes = Object.entries(initialRoutes);
  const requests = [];
  let isReachable = true;

  function getResult(request) {
    const [route, handler] = routes.findLast(([candidate]) => matchRoute(candidate, request)) ?? [];
    if (!route) {
      const message = `The fake API has no route for ${request.method} ${request.path}`;
      return buildErrorResponse(404, { code: 'not_found', message });
    }
    return typeof handler === 'function'
      ? handler({ ...request, params: matchRoute(route, request) })
      : handler;
  }

  function assertReachable(config) {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  async function handleRequest(config) {
    assertReachable(config);
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    requests.push(request);
    const result = await getResult(request);
    if (config.signal?.aborted) {
      throw new CanceledError();
    }
    // A handler that calls `setReachable(false)` loses its response.
    assertReachable(config);
    if (result instanceof ErrorResponse) {
      const response = { ...result, headers: {}, config };
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return { status: 200, data: JSON.stringify(result), headers: {}, config };
  }

  return {
    adapter: handleRequest,
    /** Returns the requests that reached `route`. */
    getRequests: route => requests.filter(request => matchRoute(route, request)),
    setRoutes(nextRoutes) {
      routes.push(...Object.entries(nextRoutes));
    },
    setReachable(value) {
      isReachable = value;
    },
  };
}

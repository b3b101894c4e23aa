const UNREACHABLE_MESSAGE = 'Can’t reach Turnout. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

// A proxy answers with these while the API or its database is down.
const UNAVAILABLE_STATUSES = [502, 503, 504];

/** A failed request. `message` is text for the user; `status` is `null` without a response. */
export class ApiError extends Error {
  constructor({ status = null, code, message, details } = {}) {
    const isUnreachable = status === null || UNAVAILABLE_STATUSES.includes(status);
    super(message ?? (isUnreachable ? UNREACHABLE_MESSAGE : UNEXPECTED_MESSAGE));
    this.name = 'ApiError';
    this.status = status;
    this.code = code ?? (isUnreachable ? 'server_unreachable' : 'unexpected_response');
    this.details = details ?? {};
    this.isUnreachable = isUnreachable;
    /** `false` for a proxy's or a captive portal's response, whose `status` decides nothing. */
    this.hasErrorBody = Boolean(code);
  }
}

/** Returns text for the user. The message of any error other than `ApiError` is technical. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}

/** A rejection handler for a request whose failure needs no reaction. Other errors still throw. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

export { useApiClient, useServerUrl } from './ApiContext';
export { ApiError, getErrorMessage, ignoreApiError } from './ApiError';
export { cursorPagination, selectPageItems } from './pagination';
export { queryKeys } from './queryKeys';
export { getServerNow } from './serverClock';

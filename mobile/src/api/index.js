export { useApiClient, useServerUrl } from './ApiContext';
export { ApiError, getErrorMessage } from './ApiError';
export { cursorPagination, selectPageItems } from './pagination';
export { queryKeys } from './queryKeys';
export { getServerNow } from './serverClock';

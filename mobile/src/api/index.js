export { useApiClient, useServerUrl } from './ApiContext';
export { ApiError, getErrorMessage, ignoreApiError } from './ApiError';
export { cursorPagination, getListItems, selectPageItems } from './pagination';
export { queryKeys } from './queryKeys';
export { getServerNow } from './serverClock';
export { useExclusiveMutation } from './useExclusiveMutation';

import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** @returns {import('axios').AxiosInstance} */
export function useApiClient() {
  return useContext(ApiContext);
}

/** Resolves a server path, such as `avatarUrl`, against the API address. No `path` gives `null`. */
export function useServerUrl(path) {
  const client = useApiClient();
  return path ? client.getUri({ url: path }) : null;
}

import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {import('./getRuntime').Runtime} */
export function useRuntime() {
  return useContext(RuntimeContext);
}

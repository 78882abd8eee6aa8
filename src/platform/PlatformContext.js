import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** @returns {import('./platformTypes').Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}

import { createContext, useContext } from 'react';

export const SessionManagerContext = createContext(null);
export const SessionContext = createContext(null);

/** @returns {ReturnType<typeof import('./createSessionManager').createSessionManager>} */
export function useSessionManager() {
  return useContext(SessionManagerContext);
}

/** @returns {import('./openSession').Session} */
export function useSession() {
  return useContext(SessionContext);
}

/** @returns {import('../sync/startSyncEngine').SyncEngine} */
export function useSync() {
  return useSession().sync;
}

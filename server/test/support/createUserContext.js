import { createContext } from '../../src/records/createContext.js';

/** For calling a service directly, where hundreds of requests would be slow. */
export function createUserContext({ database, clock }, user) {
  return createContext({ database, user, now: clock.now() });
}

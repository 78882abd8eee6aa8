import { authorize } from './authorize';
import { loadCredentials, openSession, removeCredentials, saveCredentials } from './openSession';

/**
 * @typedef {{ status: 'loading' }
 *   | { status: 'signedOut', isExpired: boolean }
 *   | { status: 'signedIn', session: import('./openSession').Session }
 *   | { status: 'unreadable' }} SessionState `unreadable`: the stored queue could not be opened.
 */

/** Owns the one session of the app. Ending a session never touches its queue. */
export function createSessionManager(platform) {
  const listeners = new Set();
  let state = { status: 'loading' };

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function endSession({ isExpired }) {
    const { status, session } = state;
    if (status === 'loading') return;

    setState({ status: 'loading' });
    await session?.close();
    if (!isExpired) session?.revokeSession();
    // The credentials go last. Without them, no later start would remove what a killed app left.
    await Promise.allSettled([session?.sync.removeCachedData()]);
    await Promise.allSettled([removeCredentials(platform)]);
    setState({ status: 'signedOut', isExpired });
  }

  async function startSession(credentials) {
    try {
      const session = await openSession(platform, credentials, () =>
        endSession({ isExpired: true }),
      );
      setState({ status: 'signedIn', session });
    } catch {
      setState({ status: 'unreadable' });
    }
  }

  async function restoreSession() {
    const credentials = await loadCredentials(platform);
    if (credentials) await startSession(credentials);
    else setState({ status: 'signedOut', isExpired: false });
  }

  /** Rejects when the sign-in fails. @param {{ workspace: string, baseUrl: string, language: string }} options */
  async function signIn(options) {
    const credentials = await authorize(platform, options);
    await saveCredentials(platform, credentials);
    await startSession(credentials);
  }

  return {
    /** @returns {SessionState} */
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession,
    signIn,
    signOut: () => endSession({ isExpired: false }),
    /** Stops the session and leaves it signed in, as closing the app does. */
    close: async () => state.session?.close(),
  };
}

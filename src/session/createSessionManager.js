import { authorizeUser, resumeAuthorization } from './authorizeUser';
import { loadCredentials, removeCredentials, saveCredentials } from './credentials';
import { openSession } from './openSession';
import { selectIsExpired } from '../store/syncStatusSlice';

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
  let deferralCount = 0;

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

  /** While the expiry is deferred the session works as it does offline, so a form can still save. */
  function handleExpiry() {
    if (deferralCount === 0) endSession({ isExpired: true });
    else state.session?.sync.setExpired(true);
  }

  function endExpiredSession() {
    const isExpired = state.session && selectIsExpired(state.session.store.getState());
    if (isExpired && deferralCount === 0) endSession({ isExpired: true });
  }

  /** Keeps the screens open after an expiry, until the returned function is called. */
  function deferExpiry() {
    deferralCount += 1;
    return () => {
      deferralCount -= 1;
      // A sheet can pass its input to its form, whose deferral starts later in the same commit.
      queueMicrotask(endExpiredSession);
    };
  }

  async function startSession(credentials) {
    try {
      const session = await openSession(platform, credentials, handleExpiry);
      setState({ status: 'signedIn', session });
    } catch {
      setState({ status: 'unreadable' });
    }
  }

  async function resumeSignIn() {
    const credentials = await resumeAuthorization(platform);
    if (credentials) await saveCredentials(platform, credentials);
    return credentials;
  }

  async function restoreSession() {
    // After a resumed sign-in fails, the sign-in screen offers another.
    const credentials =
      (await loadCredentials(platform)) ?? (await resumeSignIn().catch(() => null));
    if (credentials) await startSession(credentials);
    else setState({ status: 'signedOut', isExpired: false });
  }

  /** Rejects when the sign-in fails. @param {{ workspace: string, baseUrl: string, language: string }} options */
  async function signIn(options) {
    const credentials = await authorizeUser(platform, options);
    await saveCredentials(platform, credentials);
    await startSession(credentials);
  }

  /** Signs in again while an expiry is deferred. Rejects when that fails, or signs in another user. */
  async function renewSession({ language }) {
    const { workspace, baseUrl, renew } = state.session;
    await renew(await authorizeUser(platform, { workspace, baseUrl, language }));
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
    renewSession,
    deferExpiry,
    signOut: () => endSession({ isExpired: false }),
    /** Stops the session and leaves it signed in, as closing the app does. */
    close: async () => state.session?.close(),
  };
}

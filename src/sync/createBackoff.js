const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60_000;

/** Tracks what waits for a retry, and calls `onElapsed` when a wait ends. */
export function createBackoff(onElapsed) {
  const timers = new Map();

  function startWaiting(id, failureCount) {
    clearTimeout(timers.get(id));
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    const timer = setTimeout(() => {
      timers.delete(id);
      onElapsed();
    }, delayMs);
    timers.set(id, timer);
  }

  function clearAll() {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  return { startWaiting, clearAll, getWaitingIds: () => new Set(timers.keys()) };
}

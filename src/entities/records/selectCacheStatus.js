/** What a list shows while it has no records: `loading`, `unavailable` or `ready`. */
export function selectCacheStatus(state) {
  if (state.cache.isComplete) return 'ready';
  return state.syncStatus.isOnline && !state.syncStatus.hasPullFailed ? 'loading' : 'unavailable';
}

/**
 * Reads `/sync` to its end, or until `isInterrupted`, so that a long snapshot delays no push.
 * A request without a cursor starts a snapshot.
 */
export async function pullChanges({ api, cache }, isInterrupted) {
  let cursor = cache.hasDoubled() ? null : cache.getCursor();
  try {
    for (;;) {
      const { data: page } = await api.get('/sync', { params: { cursor } });
      cache.applySyncPage(page);
      if (!page.hasMore || isInterrupted()) return;
      cursor = page.cursor;
    }
  } finally {
    await cache.flush();
  }
}

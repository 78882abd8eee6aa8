export async function getSyncPage(client, query) {
  return (await client.get('/sync', query).expect(200)).body;
}

/** Reads pages until there are no more. Without a `cursor` it takes a snapshot. */
export async function pullChanges(client, query = {}) {
  const page = await getSyncPage(client, query);
  if (!page.hasMore) return page;
  const rest = await pullChanges(client, { ...query, cursor: page.cursor });
  return { cursor: rest.cursor, changes: [...page.changes, ...rest.changes] };
}

/** The changes that `client` pulls after `write`, having been up to date before it. */
export async function pullChangesAfter(client, write) {
  const { cursor } = await pullChanges(client);
  await write();
  return (await pullChanges(client, { cursor })).changes;
}

export function omitNotifications(changes) {
  return changes.filter(change => change.entity !== 'notification');
}

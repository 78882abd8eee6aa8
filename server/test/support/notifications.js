import { runJob } from './runJob.js';
import { processDueWork } from '../../src/jobs/processDueWork.js';

export async function listNotifications(client, query) {
  return (await client.get('/notifications', query).expect(200)).body.items;
}

/** Oldest first. */
export async function listKinds(client, query) {
  return (await listNotifications(client, query)).map(({ kind }) => kind).reverse();
}

export function runDueWorkAt(server, timestamp) {
  server.clock.setNow(timestamp);
  return runJob(server, processDueWork);
}

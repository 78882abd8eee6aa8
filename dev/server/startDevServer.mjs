import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { ensureDataDirectory, openDataDirectory } from './ensureDataDirectory.mjs';
import { listenWithDevMiddleware } from './listenWithDevMiddleware.mjs';
import { loadConfig } from '../../server/src/config.js';

const DATA_DIRECTORY = fileURLToPath(new URL('../data/server', import.meta.url));

async function seedDevData(target) {
  console.log('Creating the demo company…');
  const { seedDemo } = await import('./demo/seedDemo.mjs');
  await seedDemo({ ...target, now: new Date() });
}

/** The real server on `dev/data`. Like Metro, it listens on every interface, so that a phone reaches it. */
export async function startDevServer({ port, publicUrl, previewOrigins, isReset }) {
  if (isReset) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await ensureDataDirectory(DATA_DIRECTORY, seedDevData);

  const server = await listenWithDevMiddleware({
    database: await openDataDirectory(DATA_DIRECTORY),
    clock: { now: () => new Date() },
    config: loadConfig({ DATA_DIRECTORY, PUBLIC_URL: publicUrl, LOG_LEVEL: 'error' }),
    previewOrigins,
    port,
  });
  await server.startJobs();
  return server;
}

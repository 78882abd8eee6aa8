import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { findFreePort } from '../../dev/launch/ports.mjs';
import { listenWithDevMiddleware } from '../../dev/server/listenWithDevMiddleware.mjs';
import { loadConfig } from '../../server/src/config.js';
import { openDatabaseInDirectory } from '../../server/src/db/openDatabaseInDirectory.js';

const CLI_PATH = fileURLToPath(new URL('../../server/bin/parafa.js', import.meta.url));
const HOST = '127.0.0.1';

/** A server with no organisation, on a data directory that `runCommand` shares with the operator's CLI. */
export async function startEmptyServer({ previewOrigins }) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'parafa-e2e-'));
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const env = { DATA_DIRECTORY: dataDirectory, PUBLIC_URL: url, LOG_LEVEL: 'error' };

  /** Resolves with the command's standard output. */
  async function runCommand(args) {
    return (await promisify(execFile)(process.execPath, [CLI_PATH, ...args], { env })).stdout;
  }

  await runCommand(['migrate']);
  const server = await listenWithDevMiddleware({
    database: openDatabaseInDirectory(dataDirectory),
    clock: { now: () => new Date() },
    config: loadConfig(env),
    previewOrigins,
    port,
    host: HOST,
  });

  async function stop() {
    await server.stop();
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return { url, runCommand, stop };
}

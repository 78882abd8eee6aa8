import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { assertServerPackages } from './launch/assertServerPackages.mjs';
import { stopProcess, waitUntilListening } from './launch/childProcesses.mjs';
import { findLanAddress } from './launch/findLanAddress.mjs';
import { formatInstructions } from './launch/formatInstructions.mjs';
import { readFreePort } from './launch/ports.mjs';
import { spawnExpo } from './launch/spawnExpo.mjs';

const DEFAULT_API_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;

/** Resolves when Expo exits, by itself or on a signal to this process. */
async function runExpo({ apiPort, metroPort }) {
  const lanAddress = findLanAddress();
  const expo = spawnExpo({
    port: metroPort,
    isInteractive: Boolean(process.stdout.isTTY),
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      PARAFA_API_URL: `http://${lanAddress}:${apiPort}`,
      EXPO_PUBLIC_DEV_API_URL: `http://localhost:${apiPort}`,
    },
  });
  const exitPromise = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcess(expo));

  await waitUntilListening(expo, `http://127.0.0.1:${metroPort}/status`);
  console.log(formatInstructions({ lanAddress, apiPort, metroPort }));

  const [exitCode] = await exitPromise;
  if (exitCode && !expo.killed) throw new Error(`Expo exited with code=${exitCode}.`);
}

async function runDevelopment() {
  const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  assertServerPackages();
  const apiPort = await readFreePort('API_PORT', DEFAULT_API_PORT);
  const metroPort = await readFreePort('METRO_PORT', DEFAULT_METRO_PORT);
  if (apiPort === metroPort) throw new Error(`API_PORT and METRO_PORT are both ${apiPort}.`);

  // A static import would fail on missing server packages before the check above could name them.
  const { startDevServer } = await import('./server/startDevServer.mjs');
  const server = await startDevServer({
    port: apiPort,
    publicUrl: `http://${findLanAddress()}:${apiPort}`,
    previewOrigins: [`http://localhost:${metroPort}`, `http://127.0.0.1:${metroPort}`],
    isReset: values.reset,
  });
  try {
    await runExpo({ apiPort, metroPort });
  } finally {
    await server.stop();
  }
}

try {
  await runDevelopment();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

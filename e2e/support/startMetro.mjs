import { stopProcess, waitUntilListening } from '../../dev/launch/childProcesses.mjs';
import { findFreePort } from '../../dev/launch/ports.mjs';
import { spawnExpo } from '../../dev/launch/spawnExpo.mjs';

/**
 * Starts Metro, or reuses the one at `PREVIEW_URL`. Set that while `npm run dev` is running: a
 * second Metro in one checkout clears the first one's NativeWind cache.
 */
export async function startMetro() {
  const previewUrl = process.env.PREVIEW_URL;
  if (previewUrl) return { origin: new URL(previewUrl).origin, stop: async () => {} };

  const port = await findFreePort();
  const expo = spawnExpo({ port, stdio: ['ignore', 'ignore', 'inherit'] });
  await waitUntilListening(expo, `http://127.0.0.1:${port}/status`);
  return { origin: `http://localhost:${port}`, stop: () => stopProcess(expo) };
}

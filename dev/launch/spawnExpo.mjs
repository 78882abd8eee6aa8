import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Metro, which serves the phone's bundle and the preview. It answers `/status` when ready. */
export function spawnExpo({ port, env, isInteractive = false, stdio = 'inherit' }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
      ...(!isInteractive && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...env,
    },
  });
}

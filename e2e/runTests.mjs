// Runs the test files on one Metro, so that the preview's bundle is built once.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';

import { startMetro } from './support/startMetro.mjs';

const NODE_OPTIONS = ['--test', '--test-reporter=spec', '--test-concurrency=1'];

const testFileNames = readdirSync(import.meta.dirname).filter(name => name.endsWith('.test.mjs'));

const metro = await startMetro();
try {
  const runner = spawn(process.execPath, [...NODE_OPTIONS, ...testFileNames], {
    cwd: import.meta.dirname,
    env: { ...process.env, PREVIEW_URL: metro.origin },
    stdio: 'inherit',
  });
  const [exitCode] = await once(runner, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await metro.stop();
}

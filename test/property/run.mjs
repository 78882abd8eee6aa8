import { fork } from 'node:child_process';
import { once } from 'node:events';
import { register } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    runs: { type: 'string', default: '60' },
    seed: { type: 'string', default: '20270112' },
    processes: { type: 'string', default: '1' },
    path: { type: 'string' },
  },
});

function readPositiveInteger(name) {
  const value = Number(options[name]);
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new Error(`--${name}=${options[name]} is not a positive integer`);
  }
  return value;
}

async function runChildProcess({ seed, runCount }) {
  const child = fork(fileURLToPath(import.meta.url), [`--seed=${seed}`, `--runs=${runCount}`]);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) process.exitCode = 1;
}

const [runCount, seed, processCount] = ['runs', 'seed', 'processes'].map(readPositiveInteger);
if (processCount === 1) {
  // The import is dynamic because the hooks must be registered before the app's modules resolve.
  register('../../bench/app/moduleHooks.mjs', import.meta.url);
  const { checkSyncProperty } = await import('./checkSyncProperty.mjs');
  await checkSyncProperty({ seed, path: options.path, runCount });
} else {
  await Promise.all(
    Array.from({ length: processCount }, (_, index) =>
      runChildProcess({ seed: seed + index, runCount: Math.ceil(runCount / processCount) }),
    ),
  );
}

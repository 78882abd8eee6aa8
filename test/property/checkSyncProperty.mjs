import FakeTimers from '@sinonjs/fake-timers';
import fc from 'fast-check';

import { runScenario } from './runScenario.mjs';
import { scenarioArbitrary } from './scenarioArbitrary.mjs';
import { startServer } from './startServer.mjs';

const PROGRESS_INTERVAL = 100;

/** Rejects with the shrunk scenario and its `path` when a run fails. */
export async function checkSyncProperty({ seed, path, runCount }) {
  const server = await startServer();
  const outcomeCounts = {};
  let passedCount = 0;
  let isShrinking = false;

  /** Shrinking takes minutes, so the first failure is printed at once. */
  function reportFailure(error) {
    if (!isShrinking) {
      console.error(`seed=${seed}: shrinking run ${passedCount + 1}:`, error.message);
    }
    isShrinking = true;
    throw error;
  }

  async function checkScenario(scenario) {
    // No timer ever fires: a retry is a `sync` command, so that the seed alone decides its time.
    const timers = FakeTimers.install({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldClearNativeTimers: true,
    });
    const outcomes = await runScenario(server, scenario)
      .catch(reportFailure)
      .finally(() => timers.uninstall());
    if (isShrinking) return;

    for (const outcome of outcomes) outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    passedCount += 1;
    if (passedCount % PROGRESS_INTERVAL === 0) console.log(`seed=${seed}: ${passedCount} runs`);
  }

  console.log(`seed=${seed}: starting ${runCount} runs`);
  try {
    const property = fc.asyncProperty(scenarioArbitrary, checkScenario);
    await fc.assert(property, { seed, path, numRuns: runCount });
    console.log(`seed=${seed}: passed ${runCount} runs. Changes by outcome:`, outcomeCounts);
  } finally {
    await server.close();
  }
}

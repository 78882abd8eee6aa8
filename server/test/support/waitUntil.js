import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(isConditionMet) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadline) {
      throw new Error(`condition ${isConditionMet} was not met within ${TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

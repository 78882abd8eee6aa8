import FakeTimers from '@sinonjs/fake-timers';
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';

import { createJobScheduler } from '../../src/jobs/createJobScheduler.js';

const INTERVAL_MS = 1000;
const NOW = new Date('2027-01-12T09:00:00Z');

function createScheduler(t, run) {
  const timers = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout'] });
  t.after(() => timers.uninstall());
  const job = { name: 'example', intervalMs: INTERVAL_MS, run: t.mock.fn(run) };
  const dependencies = {
    clock: { now: () => NOW },
    logger: { error: t.mock.fn() },
    changeEvents: new EventEmitter(),
  };
  return { ...dependencies, job, timers, scheduler: createJobScheduler([job], dependencies) };
}

test("runs a job at start, with the clock's time", async t => {
  const { scheduler, job } = createScheduler(t);

  await scheduler.start();

  assert.equal(job.run.mock.calls[0].arguments[0].now, NOW);
});

test('logs a failed run', async t => {
  const { scheduler, logger } = createScheduler(t, () => Promise.reject(new Error('failed')));

  await scheduler.start();

  assert.equal(logger.error.mock.calls[0].arguments[0].job, 'example');
});

test('runs a failed job again after its interval', async t => {
  const { scheduler, job, timers } = createScheduler(t, () => Promise.reject(new Error('failed')));
  await scheduler.start();

  timers.tick(INTERVAL_MS);

  assert.equal(job.run.mock.callCount(), 2);
});

test("publishes a job's change", async t => {
  const { scheduler, changeEvents } = createScheduler(t, ({ publishChange }) => publishChange('a'));
  const changed = once(changeEvents, 'changed');

  await scheduler.start();

  assert.deepEqual(await changed, ['a']);
});

test('aborts a running job on stop', async t => {
  const { scheduler, job } = createScheduler(t, ({ signal }) => once(signal, 'abort'));
  scheduler.start();

  await scheduler.stop();

  assert.equal(job.run.mock.calls[0].arguments[0].signal.aborted, true);
});

test('does not repeat a job that was running on stop', async t => {
  const { scheduler, job, timers } = createScheduler(t, ({ signal }) => once(signal, 'abort'));
  const firstRun = scheduler.start();

  await scheduler.stop();
  await firstRun;
  timers.tick(INTERVAL_MS);

  assert.equal(job.run.mock.callCount(), 1);
});

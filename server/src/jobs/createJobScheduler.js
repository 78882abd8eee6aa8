/**
 * @typedef {object} JobEnvironment
 * @property {import('../db/openDatabase.js').Database} database
 * @property {ReturnType<typeof import('../config.js').loadConfig>} config
 * @property {Date} now When the run began.
 * @property {(orgId: string) => void} publishChange Tells the organisation's devices to pull.
 * @property {AbortSignal} signal Aborts on shutdown. A long job checks it between batches.
 */

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {number} intervalMs From the end of one run to the start of the next.
 * @property {(environment: JobEnvironment) => void | Promise<void>} run
 */

/** @param {Job[]} jobs */
export function createJobScheduler(jobs, { database, clock, config, logger, changeEvents }) {
  const controller = new AbortController();
  const { signal } = controller;
  const timersByJob = new Map();
  const runsByJob = new Map();

  /** A failure, such as a full disk, must stop neither the server nor the job's next run. */
  async function runJob(job) {
    const publishChange = orgId => changeEvents.emit('changed', orgId);
    try {
      await job.run({ database, config, now: clock.now(), publishChange, signal });
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'job failed');
    }
  }

  async function runRepeatedly(job) {
    runsByJob.set(job, runJob(job));
    await runsByJob.get(job);
    if (!signal.aborted) timersByJob.set(job, setTimeout(runRepeatedly, job.intervalMs, job));
  }

  return {
    /** Resolves after each job's first run. */
    start: () => Promise.all(jobs.map(runRepeatedly)),
    /** Resolves once no job is running. */
    async stop() {
      controller.abort();
      for (const timer of timersByJob.values()) clearTimeout(timer);
      await Promise.all(runsByJob.values());
    },
  };
}

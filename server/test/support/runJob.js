/** Runs a job's function once, at the test server's current time. */
export function runJob({ database, config, clock }, run) {
  const { signal } = new AbortController();
  return run({ database, config, now: clock.now(), publishChange: () => {}, signal });
}

import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 5000;

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child) {
  if (!isRunning(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

async function isResponding(url, signal) {
  try {
    const response = await fetch(url, { signal });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Resolves once the child answers `url`. On a timeout it stops the child. */
export async function waitUntilListening(child, url, timeoutMs = 120_000) {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!(await isResponding(url, signal))) {
    if (!isRunning(child) || signal.aborted) {
      const reason = signal.aborted ? `timeoutMs=${timeoutMs}` : `exitCode=${child.exitCode}`;
      await stopProcess(child);
      throw new Error(`${child.spawnargs[1]} did not answer ${url} (${reason})`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

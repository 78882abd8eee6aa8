import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_PATH = fileURLToPath(new URL('../../src/server.js', import.meta.url));
export const CLI_PATH = fileURLToPath(new URL('../../bin/parafa.js', import.meta.url));

export function createTemporaryDirectory(t) {
  const directory = mkdtempSync(path.join(tmpdir(), 'parafa-test-'));
  t.after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the script to its end, with only the variables in `env`. */
export function runScript(scriptPath, args, env) {
  return spawnSync(process.execPath, [scriptPath, ...args], { env, encoding: 'utf8' });
}

/** Starts the production entry on a free loopback port, and stops it when the test `t` ends. */
export async function startServerProcess(t, env) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { DATA_DIRECTORY: createTemporaryDirectory(t), HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  t.after(() => child.kill('SIGKILL'));

  const logEntries = [];
  const lines = createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));

  async function waitForLogEntry(message) {
    const findEntry = () => logEntries.find(entry => entry.msg === message);
    while (!findEntry()) {
      const hasExited = await Promise.race([
        once(lines, 'line').then(() => false),
        closed.then(() => true),
      ]);
      if (hasExited) throw new Error(`the server exited before logging msg=${message}`);
    }
    return findEntry();
  }

  async function stopServer(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closed;
    return { exitCode, logEntries };
  }

  const { address, port } = await waitForLogEntry('listening');
  const url = `${env?.TLS_CERT_PATH ? 'https' : 'http'}://${address}:${port}`;
  return { url, waitForLogEntry, stopServer };
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { createHttpClient } from './createHttpClient';

const SERVER_PATH = path.resolve(__dirname, '../../server/src/server.js');
const CLI_PATH = path.resolve(__dirname, '../../server/bin/parafa.js');
const ADMIN = {
  workspace: 'nowak-meble',
  email: 'anna@example.com',
  password: 'zażółć gęślą jaźń',
};

function waitForPort(child) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.port);
    });
    child.once('exit', code => reject(new Error(`${SERVER_PATH} exited with code=${code}`)));
  });
}

/** The production entry and the operator's commands on a temporary directory. A restart keeps the URL. */
export async function createProductionServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'parafa-test-'));
  const backupDirectory = path.join(directory, 'backup');
  const env = { DATA_DIRECTORY: path.join(directory, 'data'), PORT: '0' };
  const runCli = (...args) => promisify(execFile)(process.execPath, [CLI_PATH, ...args], { env });
  let child;

  async function startProcess() {
    child = spawn(process.execPath, [SERVER_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    env.PORT = String(await waitForPort(child));
  }

  async function killProcess() {
    if (child.kill('SIGKILL')) await once(child, 'close');
  }

  await startProcess();
  const url = `http://127.0.0.1:${env.PORT}`;

  return {
    url,
    /** Creates an organisation, and returns its admin's credentials. */
    async createAdmin() {
      const { stdout } = await runCli(
        'create-organisation',
        `--workspace=${ADMIN.workspace}`,
        '--name=Nowak Meble',
        `--admin-email=${ADMIN.email}`,
        '--admin-name=Anna Nowak',
      );
      const [, token] = /token=(\S+)/.exec(stdout);
      const form = new URLSearchParams({ token, password: ADMIN.password });
      await createHttpClient(url).post('/auth/activate', form.toString());
      return ADMIN;
    },
    createBackup: () => runCli('backup', '--output-directory', backupDirectory),
    async restoreBackup() {
      await killProcess();
      await runCli('restore', '--input-directory', backupDirectory);
      await startProcess();
    },
    async remove() {
      await killProcess();
      await rm(directory, { recursive: true });
    },
  };
}

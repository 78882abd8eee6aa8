import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  CLI_PATH,
  createTemporaryDirectory,
  runScript,
  startServerProcess,
} from '../support/childProcesses.js';
import { EMAIL, getCurrentUser, PASSWORD, postForm, signIn } from '../support/signIn.js';

const CREATE_ARGUMENTS = [
  'create-organisation',
  '--workspace=nowak-meble',
  '--name=Nowak Meble',
  `--admin-email=${EMAIL}`,
  '--admin-name=Anna Nowak',
];

function createCli(t) {
  const env = { DATA_DIRECTORY: createTemporaryDirectory(t), PUBLIC_URL: 'https://example.com' };
  return { env, runCli: (...args) => runScript(CLI_PATH, args, env) };
}

test("create-organisation prints the link that activates the admin's account", async t => {
  const { env, runCli } = createCli(t);
  const server = await startServerProcess(t, env);

  const [, token] = /token=(\S+)/.exec(runCli(...CREATE_ARGUMENTS).stdout);

  await postForm(server, '/auth/activate', { token, password: PASSWORD }).expect(200);
  const response = await getCurrentUser(server, await signIn(server));
  assert.equal(response.body.role, 'admin');
});

test('create-organisation names each invalid option with its value', t => {
  const { runCli } = createCli(t);

  const { status, stderr } = runCli(
    ...CREATE_ARGUMENTS,
    '--time-zone=Warsaw',
    '--admin-email=anna',
  );

  assert.equal(status, 1);
  assert.deepEqual(stderr.trim().split('\n'), [
    'error: --time-zone=Warsaw is not an IANA time zone',
    'error: --admin-email=anna is not an e-mail address',
  ]);
});

test('reset-password prints a link at PUBLIC_URL', t => {
  const { runCli } = createCli(t);
  runCli(...CREATE_ARGUMENTS);

  const { stdout } = runCli('reset-password', '--workspace=Nowak-Meble', `--email=${EMAIL}`);

  assert.match(stdout, /^https:\/\/example\.com\/auth\/activate\?token=\S+$/m);
});

test('reset-password fails for an unknown user', t => {
  const { runCli } = createCli(t);

  const { status, stderr } = runCli('reset-password', '--workspace=none', `--email=${EMAIL}`);

  assert.equal(status, 1);
  assert.match(stderr, /--workspace=none has no active user/);
});

test('migrate applies each migration once', t => {
  const { runCli } = createCli(t);

  const outputs = [runCli('migrate').stdout, runCli('migrate').stdout];

  assert.match(outputs[0], /^Applied 001-accounts\.sql/);
  assert.equal(outputs[1], 'No pending migrations\n');
});

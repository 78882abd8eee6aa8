import assert from 'node:assert/strict';
import { appendFileSync, existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createBackup } from '../../src/backup/createBackup.js';
import { restoreBackup } from '../../src/backup/restoreBackup.js';
import { createTemporaryDirectory, runScript, SERVER_PATH } from '../support/childProcesses.js';
import {
  createDataDirectory,
  runCli,
  runWithDatabase,
  startServerWithAdmin,
} from '../support/dataDirectories.js';
import { createRegisteredDocument } from '../support/documents.js';
import { addVersion, PDF_CONTENT } from '../support/files.js';

const LATER_MIGRATION_SQL = "INSERT INTO migrations VALUES ('999-later.sql')";

async function writeBackup(t, dataDirectory) {
  const outputDirectory = createTemporaryDirectory(t);
  await createBackup({ dataDirectory, outputDirectory, now: new Date() });
  return outputDirectory;
}

function restoreInto(dataDirectory, inputDirectory) {
  return restoreBackup({ dataDirectory, inputDirectory, now: new Date() });
}

async function startServerWithAttachment(t) {
  const dataDirectory = await createDataDirectory(t);
  const { server, admin } = await startServerWithAdmin(t, dataDirectory);
  const version = await addVersion(admin, await createRegisteredDocument(admin));
  const [storageName] = readdirSync(path.join(dataDirectory, 'files'));
  return { dataDirectory, server, admin, version, storageName };
}

test("restores a running server's backup on a new host, with its files", async t => {
  const { dataDirectory, version } = await startServerWithAttachment(t);
  const backupDirectory = path.join(createTemporaryDirectory(t), 'backup');
  const newDirectory = createTemporaryDirectory(t);

  runCli(dataDirectory, 'backup', '--output-directory', backupDirectory);
  runCli(newDirectory, 'restore', '--input-directory', backupDirectory);

  const { admin } = await startServerWithAdmin(t, newDirectory);
  assert.deepEqual(
    (await admin.get(`/files/${version.fileKey}`).responseType('blob')).body,
    PDF_CONTENT,
  );
});

test('a backup with a damaged stored file', async t => {
  const { dataDirectory, storageName } = await startServerWithAttachment(t);
  const backupDirectory = createTemporaryDirectory(t);
  appendFileSync(path.join(dataDirectory, 'files', storageName), 'damage');

  const { status, stderr } = runCli(dataDirectory, 'backup', '--output-directory', backupDirectory);

  await t.test('fails with the name of the file', () => {
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`${storageName} is missing or damaged`));
  });

  await t.test('is still written', () => {
    assert.ok(existsSync(path.join(backupDirectory, 'manifest.json')));
  });
});

test('refuses to back up into a directory that is not empty', async t => {
  const dataDirectory = await createDataDirectory(t);

  const { stderr } = runCli(dataDirectory, 'backup', '--output-directory', dataDirectory);

  assert.equal(stderr, `error: --output-directory=${dataDirectory} is not empty\n`);
});

test('refuses to back up a directory that has no database', async t => {
  await assert.rejects(writeBackup(t, createTemporaryDirectory(t)), /has no parafa\.sqlite/);
});

const pathOutsideBackup = JSON.stringify({
  formatVersion: 1,
  sha256: { 'parafa.sqlite': '', '../x': '' },
});
for (const [description, name, damageFile, expectedMessage] of [
  ['a changed file', 'parafa.sqlite', filePath => appendFileSync(filePath, 'x'), /has sha256=/],
  ['a missing file', 'parafa.sqlite', rmSync, /parafa\.sqlite cannot be read/],
  [
    'a later format version',
    'manifest.json',
    filePath => writeFileSync(filePath, '{"formatVersion":2}'),
    /later release: it has formatVersion=2/,
  ],
  ['no manifest', 'manifest.json', rmSync, /manifest\.json cannot be read/],
  [
    'a path outside it',
    'manifest.json',
    filePath => writeFileSync(filePath, pathOutsideBackup),
    /is not a manifest/,
  ],
]) {
  test(`refuses a backup with ${description}, and changes nothing`, async t => {
    const dataDirectory = await createDataDirectory(t);
    const backupDirectory = await writeBackup(t, dataDirectory);
    damageFile(path.join(backupDirectory, name));

    await assert.rejects(restoreInto(dataDirectory, backupDirectory), expectedMessage);

    assert.deepEqual(readdirSync(dataDirectory), ['parafa.sqlite']);
  });
}

test('refuses to restore while a server uses the directory', async t => {
  const { dataDirectory } = await startServerWithAttachment(t);

  await assert.rejects(
    restoreInto(dataDirectory, await writeBackup(t, dataDirectory)),
    /is in use by a running server/,
  );
});

test('refuses a backup from a later release, and keeps the data', async t => {
  const laterDirectory = await createDataDirectory(t);
  runWithDatabase(laterDirectory, database => database.execute(LATER_MIGRATION_SQL));
  const dataDirectory = await createDataDirectory(t);

  await assert.rejects(
    restoreInto(dataDirectory, await writeBackup(t, laterDirectory)),
    /later release/,
  );

  assert.deepEqual(readdirSync(dataDirectory), ['parafa.lock', 'parafa.sqlite']);
});

test('the server refuses a database from a later release', async t => {
  const dataDirectory = await createDataDirectory(t);
  runWithDatabase(dataDirectory, database => database.execute(LATER_MIGRATION_SQL));

  const { stderr } = runScript(SERVER_PATH, [], { DATA_DIRECTORY: dataDirectory, PORT: '0' });

  assert.match(stderr, /^error: the database is from a later release: .*999-later\.sql\n$/);
});

test('the server refuses a directory with an unfinished restore', t => {
  const dataDirectory = createTemporaryDirectory(t);
  mkdirSync(path.join(dataDirectory, 'restore-staging'));

  const { stderr } = runScript(SERVER_PATH, [], { DATA_DIRECTORY: dataDirectory, PORT: '0' });

  assert.match(stderr, /holds an unfinished restore/);
});

test('restores over a damaged database', async t => {
  const dataDirectory = await createDataDirectory(t);
  const backupDirectory = await writeBackup(t, dataDirectory);
  writeFileSync(path.join(dataDirectory, 'parafa.sqlite'), 'damage'.repeat(1000));

  const { stdout } = runCli(dataDirectory, 'restore', '--input-directory', backupDirectory);

  assert.match(stdout, /^Restored .*no readable database to compare with/s);
});

test("a restore that undoes a killed server's later work", async t => {
  const { dataDirectory, server, admin } = await startServerWithAttachment(t);
  const backupDirectory = await writeBackup(t, dataDirectory);
  const { registerNo } = await createRegisteredDocument(admin);
  await server.stopServer('SIGKILL');
  const { stdout } = runCli(dataDirectory, 'restore', '--input-directory', backupDirectory);

  await t.test('keeps the replaced data', () => {
    const [, replacedDirectory] = /The replaced data is in (.*)/.exec(stdout);

    const documentCount = runWithDatabase(replacedDirectory, database =>
      database.getValue('SELECT count(*) FROM documents'),
    );

    assert.equal(documentCount, 2);
  });

  await t.test('names the undone register numbers', () => {
    assert.ok(stdout.includes(`issued ${registerNo} to ${registerNo} after the backup`));
  });

  await t.test('does not issue an undone register number again', async subtest => {
    const restored = await startServerWithAdmin(subtest, dataDirectory);

    assert.match((await createRegisteredDocument(restored.admin)).registerNo, /\/3$/);
  });
});

test('names an account whose deactivation is undone', async t => {
  const dataDirectory = await createDataDirectory(t);
  const backupDirectory = await writeBackup(t, dataDirectory);
  runWithDatabase(dataDirectory, database => database.execute('UPDATE users SET active = 0'));

  const { stdout } = runCli(dataDirectory, 'restore', '--input-directory', backupDirectory);

  assert.match(stdout, /email=anna@example\.com has its earlier password, role or active status/);
});

test('does not revive a link that was used after the backup', async t => {
  const dataDirectory = await createDataDirectory(t);
  runCli(dataDirectory, 'reset-password', '--workspace=nowak-meble', '--email=anna@example.com');

  await restoreInto(dataDirectory, await writeBackup(t, dataDirectory));

  const links = runWithDatabase(dataDirectory, database =>
    database.getRows('SELECT * FROM activation_tokens'),
  );
  assert.deepEqual(links, []);
});

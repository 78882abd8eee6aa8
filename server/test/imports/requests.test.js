import { MAX_FILE_SIZE_BYTES } from '@parafa/domain/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { countFilesOnDisk, PDF_CONTENT } from '../support/files.js';
import { importFile, listFieldValues, postImport } from '../support/imports.js';
import { recordEvents } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const WINDOWS_1250_CONTENT = Buffer.from('Nazwa\n\xA3\xF3d\x9F', 'latin1');

function buildCompanyCsv(rowCount) {
  return ['Nazwa', ...Array.from({ length: rowCount }, (_, index) => `Firma ${index}`)].join('\n');
}

for (const role of ['approver', 'employee']) {
  test(`forbids an ${role} to import`, async t => {
    const team = await createTeam(t);

    assert.equal((await postImport(team[role], 'companies', 'Nazwa\nAlfa')).status, 403);
  });
}

for (const [description, content, status, code] of [
  ['a PDF', PDF_CONTENT, 415, 'not_spreadsheet'],
  ['XML', '<?xml version="1.0"?>\n<Faktura/>', 415, 'not_spreadsheet'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 415, 'workbook_unsupported'],
  ['a truncated workbook', 'PK\x03\x04', 422, 'workbook_damaged'],
  ['a file that is not UTF-8', WINDOWS_1250_CONTENT, 422, 'not_utf8'],
  ['an empty file', '', 422, 'no_rows'],
  ['a header without rows', 'Nazwa;NIP\n', 422, 'no_rows'],
  ['a file without a required column', 'NIP\n5260250274', 422, 'missing_column'],
  ['50,001 rows', buildCompanyCsv(50_001), 422, 'too_many_rows'],
  ['201 columns', `Nazwa${';x'.repeat(200)}\nAlfa`, 422, 'too_many_columns'],
  ['a file past the size limit', Buffer.alloc(MAX_FILE_SIZE_BYTES + 1), 413, 'file_too_large'],
]) {
  test(`rejects ${description} and keeps nothing`, async t => {
    const { server, admin } = await createTeam(t);

    const response = await postImport(admin, 'companies', content);

    assert.deepEqual([response.status, response.body.code], [status, code]);
    assert.deepEqual(await listFieldValues(admin, 'companies', ['name']), []);
    assert.equal(await countFilesOnDisk(server), 0);
  });
}

for (const [field, value] of [
  ['dryRun', 'yes'],
  ['encoding', 'ebcdic'],
  ['columnMapping', '{'],
  ['columnMapping', '{"price":0}'],
  ['columnMapping', '{"name":1}'],
]) {
  test(`rejects ${field}=${value}`, async t => {
    const { admin } = await createTeam(t);

    const { body } = await postImport(admin, 'companies', 'Nazwa\nAlfa', { [field]: value });

    assert.deepEqual(body.errors, [{ field, code: 'invalid' }]);
  });
}

test('rejects an unknown kind', async t => {
  const { admin } = await createTeam(t);

  assert.equal((await postImport(admin, 'documents', 'Nazwa\nAlfa')).status, 422);
});

test('reads a file as Windows-1250 on request', async t => {
  const { admin } = await createTeam(t);

  await importFile(admin, 'companies', WINDOWS_1250_CONTENT, { encoding: 'windows-1250' });

  assert.deepEqual(await listFieldValues(admin, 'companies', ['name']), [['Łódź']]);
});

test('prefers the requested columns to the matched ones', async t => {
  const { admin } = await createTeam(t);
  const columnMapping = JSON.stringify({ name: 1, phone: null });

  await importFile(admin, 'companies', 'Nazwa;Pełna;Telefon\nA;Alfa;brak', { columnMapping });

  assert.deepEqual(await listFieldValues(admin, 'companies', ['name', 'phone']), [['Alfa', null]]);
});

test('sends progress only to the user who imports', async t => {
  const { server, admin, colleague } = await createTeam(t);
  const ownEvents = await recordEvents(t, server, admin, 'importProgress');
  const otherEvents = await recordEvents(t, server, colleague, 'importProgress');
  const changeEvents = await recordEvents(t, server, colleague, 'changed');

  await importFile(admin, 'companies', 'Nazwa\nAlfa');

  await waitUntil(() => ownEvents.length > 0 && changeEvents.length > 0);
  assert.deepEqual(ownEvents, [
    [{ kind: 'companies', dryRun: false, processedCount: 1, rowCount: 1 }],
  ]);
  assert.deepEqual(otherEvents, []);
});

test('answers another user during an import', async t => {
  const { server, admin, colleague } = await createTeam(t);
  const events = await recordEvents(t, server, admin, 'importProgress');
  const pendingImport = importFile(admin, 'companies', buildCompanyCsv(10_000));
  await waitUntil(() => events.length > 0);

  await colleague.get('/users/me').expect(200);

  assert.ok(server.database.getValue('SELECT count(*) FROM companies') < 10_000);
  assert.equal((await pendingImport).createdCount, 10_000);
});

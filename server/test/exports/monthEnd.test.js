import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';

import { findFile } from '../../src/modules/files/repository.js';
import { getStoragePath } from '../../src/modules/files/storage.js';
import { assertProblem } from '../support/assertions.js';
import { createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addAccountant, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { downloadExport, JANUARY, readMonthEnd } from '../support/exports.js';
import { addVersion, PDF_CONTENT, uploadFile } from '../support/files.js';

async function approveLines(team, lines) {
  const claim = await team.submitClaim(team.employee, lines.map(team.buildLine));
  return runClaimCommand(team.approver, claim, 'approve');
}

test('lists the lines of approved and paid claims that are dated in the period', async t => {
  const team = await createClaimTeam(t);
  await team.submitClaim();
  await approveLines(team, [{ date: '2026-12-31' }, { date: '2027-01-01', amountGross: '60.50' }]);
  await runClaimCommand(team.admin, await approveLines(team, [{}]), 'mark-paid');

  const { sheets } = await readMonthEnd(addAccountant(team));

  assert.deepEqual(
    sheets.Expenses.map(row => [row['Gross amount'], row.Status]),
    [
      [60.5, 'Approved'],
      [40, 'Paid'],
    ],
  );
});

test('writes each line once across batches', async t => {
  const team = await createClaimTeam(t);
  const lines = Array.from({ length: 150 }, () => ({}));
  await approveLines(team, lines);
  await approveLines(team, lines);

  assert.equal((await readMonthEnd(team.admin)).sheets.Expenses.length, 300);
});

test('lists only numbered invoices, with their status and payment', async t => {
  const team = await createTeam(t);
  const invoice = await createRegisteredDocument(team.employee);
  await team.admin.post(`/documents/${invoice.id}/mark-paid`).expect(200);
  await createDraft(team.admin);
  await createRegisteredDocument(team.employee, { type: 'contract' });

  const { sheets } = await readMonthEnd(team.admin);

  assert.deepEqual(
    sheets.Invoices.map(row => [row['Register number'], row.Status, row['Marked as paid']]),
    [['INV/2027/1', 'Registered', new Date('2027-01-12')]],
  );
});

test('holds a receipt under the name that its row gives', async t => {
  const team = await createClaimTeam(t);
  await approveLines(team, [{ receiptKey: (await uploadFile(team.employee)).fileKey }]);

  const { sheets, files } = await readMonthEnd(addAccountant(team));

  assert.deepEqual(files, { [sheets.Expenses[0].Files]: PDF_CONTENT });
});

for (const [title, expectedName] of [
  ['Zażółć gęślą jaźń', 'Faktury/0001 INV-2027-1 Zażółć gęślą jaźń.pdf'],
  ['../..\\a:b*?', 'Faktury/0001 INV-2027-1 ..-..-a-b--.pdf'],
  ['ż'.repeat(150), `Faktury/0001 INV-2027-1 ${'ż'.repeat(44)}.pdf`],
]) {
  test(`gives a safe name to the file of the invoice ${title.slice(0, 20)}`, async t => {
    const { admin } = await createTeam(t);
    await addVersion(admin, await createRegisteredDocument(admin, { title }));

    const { files } = await readMonthEnd(admin, { language: 'pl' });

    assert.deepEqual(Object.keys(files), [expectedName]);
  });
}

test('holds the newest version of each attachment under a name of its own', async t => {
  const { admin } = await createTeam(t);
  const invoice = await createRegisteredDocument(admin);
  const { attachmentId } = await addVersion(admin, invoice);
  await addVersion(admin, invoice);
  const content = Buffer.from('%PDF-1.7 corrected');
  const { fileKey } = await uploadFile(admin, { content });
  await addVersion(admin, invoice, { attachmentId, fileKey });

  assert.deepEqual((await readMonthEnd(admin)).files, {
    'Invoices/0001 INV-2027-1 Oak boards.pdf': content,
    'Invoices/0001 INV-2027-1 Oak boards (2).pdf': PDF_CONTENT,
  });
});

test('aborts the download when a file is missing from the disk', async t => {
  const { server, admin } = await createTeam(t);
  const logError = t.mock.method(console, 'error', () => {});
  const { fileKey } = await addVersion(admin, await createRegisteredDocument(admin));
  await rm(
    getStoragePath(server.config.dataDirectory, findFile(server.database, fileKey).storageName),
  );

  await assert.rejects(downloadExport(admin, 'month-end', JANUARY), { code: 'ECONNRESET' });
  // Express logs the error unless NODE_ENV is `test`.
  for (const call of logError.mock.calls) assert.equal(call.arguments[0].code, 'ENOENT');
});

test('forbids the package to an approver', async t => {
  const { approver } = await createTeam(t);

  assertProblem(await approver.get('/exports/month-end', JANUARY), 403, 'forbidden');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeCursor, parseCursor } from '../../src/db/cursors.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, postSharing } from '../support/documents.js';
import { createComment, createCompany, patchRecord } from '../support/records.js';
import { getSyncPage, pullChanges, pullChangesAfter } from '../support/sync.js';
import { startDocumentProcess } from '../support/workflow.js';

function summarizeChanges(changes) {
  return changes.map(({ entity, record }) => `${entity} ${record ? 'record' : 'tombstone'}`).sort();
}

async function createDiscussedDocument({ admin, employee }) {
  const { document, process } = await startDocumentProcess({ admin, starter: employee });
  await createComment(employee, document);
  await createComment(employee, process, { targetType: 'process' });
  return document;
}

test('sends a record that changed twice once, as it is now', async t => {
  const { employee, colleague } = await createTeam(t);

  const changes = await pullChangesAfter(colleague, async () =>
    patchRecord(employee, '/companies', await createCompany(employee), { name: 'Żubr' }),
  );

  assert.deepEqual(
    changes.map(change => change.record.name),
    ['Żubr'],
  );
});

test('pages changes in write order, whatever the clock says', async t => {
  const { server, employee } = await createTeam(t);
  const { cursor } = await pullChanges(employee);
  await createCompany(employee, { name: 'A' });
  server.clock.setNow('2020-01-01T00:00:00Z');
  await createCompany(employee, { name: 'B' });
  await createCompany(employee, { name: 'C' });

  const { changes } = await pullChanges(employee, { cursor, limit: 2 });

  assert.deepEqual(
    changes.map(change => change.record.name),
    ['A', 'B', 'C'],
  );
});

test('sends tombstones for a deleted draft and its comment', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  await createComment(employee, draft);

  const changes = await pullChangesAfter(employee, () => employee.delete(`/documents/${draft.id}`));

  assert.deepEqual(summarizeChanges(changes), ['comment tombstone', 'document tombstone']);
});

test("sends a document's comments and processes to a new reader", async t => {
  const team = await createTeam(t);
  const document = await createDiscussedDocument(team);

  const changes = await pullChangesAfter(team.colleague, () =>
    postSharing(team.employee, document, { isSharedWithCompany: true }),
  );

  assert.deepEqual(summarizeChanges(changes), [
    'comment record',
    'comment record',
    'document record',
    'process record',
  ]);
});

test("withdraws a document's comments and processes from a former reader", async t => {
  const team = await createTeam(t);
  const document = await createDiscussedDocument(team);
  await postSharing(team.employee, document, { isSharedWithCompany: true });

  const changes = await pullChangesAfter(team.colleague, () =>
    postSharing(team.employee, document),
  );

  assert.deepEqual(summarizeChanges(changes), [
    'comment tombstone',
    'comment tombstone',
    'document tombstone',
    'process tombstone',
  ]);
});

test("sends a document with its counterparty's new name", async t => {
  const { employee } = await createTeam(t);
  const company = await createCompany(employee);
  const { id } = await createDraft(employee, { counterpartyId: company.id });

  const changes = await pullChangesAfter(employee, () =>
    patchRecord(employee, '/companies', company, { name: 'Żubr' }),
  );

  assert.equal(changes.find(change => change.id === id).record.counterpartyName, 'Żubr');
});

test("sends nothing of another organisation's writes", async t => {
  const { server, admin } = await createTeam(t);

  assert.deepEqual(await pullChangesAfter(admin, () => createCompany(addTeam(server).admin)), []);
});

for (const [description, sql] of [
  ["a change of the user's access", 'UPDATE users SET access_version = access_version + 1'],
  ['a new epoch', "UPDATE sync_epoch SET epoch = 'restored'"],
]) {
  test(`resets after ${description}`, async t => {
    const { server, employee } = await createTeam(t);
    const { cursor } = await pullChanges(employee);

    server.database.execute(sql);

    assert.equal((await getSyncPage(employee, { cursor })).isReset, true);
  });
}

test("resets on another user's cursor", async t => {
  const { admin, employee } = await createTeam(t);
  const { cursor } = await pullChanges(admin);

  assert.equal((await getSyncPage(employee, { cursor })).isReset, true);
});

test('resets on a corrupt cursor', async t => {
  const { employee } = await createTeam(t);
  const [scope] = parseCursor((await pullChanges(employee)).cursor, ['string']);

  for (const position of [
    [],
    [1e300, -1, '', 0],
    [1, 99, '', 0],
    [1, 1, 'x', 0],
    [1, 1, '', 0.5],
  ]) {
    assert.equal(
      (await getSyncPage(employee, { cursor: encodeCursor([scope, ...position]) })).isReset,
      true,
    );
  }
});

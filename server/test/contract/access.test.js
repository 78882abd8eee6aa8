import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ACCESS_ROWS, listRows } from './rows/index.js';
import {
  buildRequest,
  describeRow,
  getAllowedActorName,
  getExpectedStatus,
} from './support/accessRows.js';
import { EVERYONE } from './support/actors.js';
import { createFixture } from './support/createFixture.js';
import { listReaders } from './support/createRecords.js';
import { getField, listFields, setField } from './support/fields.js';
import { getOperation, OPERATIONS } from './support/operations.js';
import { listIds, listLeaks, listSecrets } from './support/secrets.js';
import { sendRequest } from './support/sendRequest.js';
import { dumpRows, runAndRollBack } from './support/transactions.js';

function getChangeCount(database) {
  return database.getValue('SELECT total_changes()');
}

/** Asserts what holds for every request: it reveals no secret, and a GET or a refusal changes nothing. */
function sendCheckedRequest(fixture, { operation, actorName, foreignId }, request) {
  const { server, own, initialRows } = fixture;
  const { database } = server;
  return runAndRollBack(database, async () => {
    const initialChangeCount = getChangeCount(database);
    const accessToken = own.accessTokens[actorName];
    const response = await sendRequest({ server, operation, accessToken }, request);

    const label = `${actorName} sent ${JSON.stringify(request)} and got ${response.text}`;
    const leaks = listLeaks(listSecrets(fixture, actorName), request, response);
    assert.deepEqual(leaks, [], `${leaks} leaked: ${label}`);

    const hasWritten = getChangeCount(database) > initialChangeCount;
    assert.ok(!hasWritten || operation.method !== 'GET', `a GET wrote: ${label}`);
    if (hasWritten && response.status >= 400) {
      assert.deepEqual(dumpRows(database), initialRows, label);
    } else if (hasWritten && foreignId) {
      const rows = dumpRows(database);
      const changedRows = initialRows.filter(row => row.includes(foreignId) && !rows.includes(row));
      assert.deepEqual(changedRows, [], label);
    }
    return { ...response, label };
  });
}

async function assertActorStatuses(fixture, row, operation) {
  const { records } = fixture.own;
  for (const actorName of operation.isPublic ? ['anonymous'] : ['anonymous', ...EVERYONE]) {
    const request = buildRequest(row, operation, records);
    const { status, text, label } = await sendCheckedRequest(
      fixture,
      { operation, actorName },
      request,
    );
    const isUnauthorized = actorName === 'anonymous' && !operation.isPublic;
    assert.equal(status, isUnauthorized ? 401 : getExpectedStatus(row, actorName), label);
    if (row.lists && status === 200 && listReaders(row.lists).includes(actorName)) {
      assert.ok(text.includes(records[row.lists].id), `${row.lists} is missing: ${label}`);
    }
  }
}

/** Each id of the row's request, with the other organisation's corresponding id. */
function listForeignIds({ own, foreign }, row, request) {
  const ownIds = listIds(own.records);
  return listIds(request).map(({ path, value }) => {
    const ownId = ownIds.find(id => id.value === value);
    const { id, fileKey } = foreign.records[row.creates] ?? {};
    return ownId
      ? { path, foreignId: getField(foreign.records, ownId.path), isNewId: false }
      : { path, foreignId: id ?? fileKey, isNewId: true };
  });
}

async function assertForeignIdsRefused(fixture, row, operation) {
  const sender = { operation, actorName: getAllowedActorName(row) };
  const request = buildRequest(row, operation, fixture.own.records);
  const sendWithId = (path, id) =>
    sendCheckedRequest(fixture, { ...sender, foreignId: id }, setField(request, path, id));

  for (const { path, foreignId, isNewId } of listForeignIds(fixture, row, request)) {
    const { status, text, label } = await sendWithId(path, foreignId);
    if (isNewId) {
      assert.equal(status, 409, label);
    } else if (row.opaqueIds?.includes(path.join('.'))) {
      assert.equal(status, getExpectedStatus(row, sender.actorName), label);
    } else {
      const unknownId = randomUUID();
      const unknownIdResponse = await sendWithId(path, unknownId);
      assert.equal(text, unknownIdResponse.text.replaceAll(unknownId, foreignId), label);
      const expectedStatuses = path[0] === 'query' ? [200, 404] : [404, 422];
      assert.ok(expectedStatuses.includes(status), label);
    }
  }
}

function isIdField({ schema }) {
  return schema.pattern !== undefined && new RegExp(schema.pattern).test(randomUUID());
}

/** An id field that no row sets would never be tried with another organisation's id. */
function listUnsetIdFields(operation, records) {
  const requests = listRows(operation).map(row => buildRequest(row, operation, records));
  return listFields(operation)
    .filter(field => isIdField(field) && !requests.some(request => getField(request, field.path)))
    .map(({ path }) => `${operation.operationId} ${path.join('.')}`);
}

test('access table', async t => {
  const fixture = await createFixture(t);
  fixture.initialRows = dumpRows(fixture.server.database);

  await t.test('every id field of a query or body is set by a row', () => {
    const { records } = fixture.own;
    assert.deepEqual(
      OPERATIONS.flatMap(operation => listUnsetIdFields(operation, records)),
      [],
    );
  });

  for (const row of ACCESS_ROWS) {
    const operation = getOperation(row.operationId);
    await t.test(`${describeRow(row)} gives each actor their status`, () =>
      assertActorStatuses(fixture, row, operation),
    );
    if (listIds(buildRequest(row, operation, fixture.own.records)).length === 0) continue;
    await t.test(`${describeRow(row)} gives no access through another organisation's ids`, () =>
      assertForeignIdsRefused(fixture, row, operation),
    );
  }
});

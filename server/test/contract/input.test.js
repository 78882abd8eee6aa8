import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { listRows } from './rows/index.js';
import { buildRequest, getAllowedActorName } from './support/accessRows.js';
import { createFixture } from './support/createFixture.js';
import { listInvalidRequests, listUnusualRequests } from './support/generateRequests.js';
import { OPERATIONS } from './support/operations.js';
import { sendRequest } from './support/sendRequest.js';
import { runAndRollBack } from './support/transactions.js';

/** The operation's first row, or all of its rows when `FUZZ_VALUES_PER_FIELD` is set. */
function listBaseRows(operation) {
  const rows = listRows(operation);
  return process.env.FUZZ_VALUES_PER_FIELD ? rows : rows.slice(0, 1);
}

async function assertStatuses({ server, own }, operation, listRequests, isExpectedStatus) {
  const failures = [];
  for (const row of listBaseRows(operation)) {
    const sender = { server, operation, accessToken: own.accessTokens[getAllowedActorName(row)] };
    for (const request of listRequests(operation, buildRequest(row, operation, own.records))) {
      const { status } = await runAndRollBack(server.database, () => sendRequest(sender, request));
      if (isExpectedStatus(status)) continue;
      const description = inspect(request, {
        depth: 4,
        maxStringLength: 50,
        maxArrayLength: 2,
        breakLength: Infinity,
        compact: true,
      });
      failures.push(`${operation.operationId} gave status=${status} for ${description}`);
    }
  }
  assert.equal(failures.length, 0, failures.join('\n'));
}

function isHandled(status) {
  return status < 500;
}

function isClientError(status) {
  return status >= 400 && status < 500;
}

test('generated input', async t => {
  const fixture = await createFixture(t);

  for (const operation of OPERATIONS) {
    const { operationId, isPublic } = operation;
    // OAuth ignores unknown parameters, and reports some errors with a redirect.
    const isRejected = isPublic ? isHandled : isClientError;
    await t.test(`${operationId} rejects input that violates its schema`, () =>
      assertStatuses(fixture, operation, listInvalidRequests, isRejected),
    );
    await t.test(`${operationId} handles unusual values without a server error`, () =>
      assertStatuses(fixture, operation, listUnusualRequests, isHandled),
    );
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listParticipantIds } from '../src/processes.js';
import { isAmongReaders, listDocumentReaders, listTaskReaders } from '../src/readers.js';

const USERS_BY_ID = {
  admin: { id: 'admin', role: 'admin', managerId: null },
  manager: { id: 'manager', role: 'approver', managerId: null },
  owner: { id: 'owner', role: 'employee', managerId: 'manager' },
  colleague: { id: 'colleague', role: 'employee', managerId: null },
};

function listReaderIds(readers) {
  return Object.values(USERS_BY_ID)
    .filter(user => isAmongReaders(user, readers, USERS_BY_ID))
    .map(user => user.id);
}

function listDocumentReaderIds(fields) {
  const document = {
    type: 'contract',
    status: 'registered',
    ownerId: 'owner',
    addresseeId: null,
    isSharedWithCompany: false,
    sharedWithUserIds: [],
    ...fields,
  };
  return listReaderIds(listDocumentReaders(document, []));
}

test('only the owner reads a draft document', () => {
  assert.deepEqual(listDocumentReaderIds({ status: 'draft' }), ['owner']);
});

test("the owner's manager reads a document without an addressee", () => {
  assert.deepEqual(listDocumentReaderIds({}), ['admin', 'manager', 'owner']);
});

test("the owner's manager does not read a document addressed to another team", () => {
  assert.ok(!listDocumentReaderIds({ addresseeId: 'colleague' }).includes('manager'));
});

test('everyone reads a document that is shared with the company', () => {
  assert.deepEqual(listDocumentReaderIds({ isSharedWithCompany: true }), Object.keys(USERS_BY_ID));
});

test("the assignee's manager reads a task", () => {
  const readers = listTaskReaders({ creatorId: 'colleague', assigneeId: 'owner' });

  assert.ok(listReaderIds(readers).includes('manager'));
});

test('a previous assignee of a step stays a participant', () => {
  const step = { assigneeId: 'manager', reassignments: [{ fromUserId: 'owner' }] };

  assert.deepEqual(listParticipantIds({ steps: [step] }), ['manager', 'owner']);
});

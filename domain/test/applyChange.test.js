import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyChange } from '../src/applyChange.js';
import { assertProperty } from './support/assertProperty.js';
import { ACTOR, createDocument, createProcess } from './support/fixtures.js';

const DOCUMENT_CHANGES = [
  { payload: { title: ' Pine ', amountGross: '60.5', currency: 'PLN' } },
  { action: 'register' },
  { action: 'archive' },
  { action: 'unarchive' },
  { action: 'share', payload: { isSharedWithCompany: true, sharedWithUserIds: ['jan', 'jan'] } },
  { action: 'add-version', payload: { id: 'first' } },
  { action: 'add-version', payload: { id: 'second', attachmentId: 'first' } },
  { action: 'remove-attachment', payload: { attachmentId: 'first' } },
];
const PROCESS_CHANGES = ['step-1', 'step-2'].flatMap(stepId => [
  { action: 'approve', localFields: { stepId, decision: 'approve' } },
  { action: 'reject', payload: { comment: 'No' }, localFields: { stepId, decision: 'reject' } },
  { action: 'reassign', payload: { assigneeId: 'jan' }, localFields: { stepId } },
  { action: 'cancel', payload: { reason: 'Duplicate' } },
]);

function applyAsActor(record, change) {
  return applyChange(
    record,
    { entity: 'document', op: 'update', createdAt: ACTOR.now, ...change },
    ACTOR.userId,
  );
}

for (const [entity, initialRecord, changes] of [
  ['document', createDocument(), DOCUMENT_CHANGES],
  ['process', createProcess(['approval', 'approval']), PROCESS_CHANGES],
]) {
  test(`applies any change to a ${entity} idempotently`, () => {
    const entityChanges = fc.constantFrom(...changes.map(change => ({ ...change, entity })));

    assertProperty(fc.array(entityChanges, { minLength: 1, maxLength: 5 }), history => {
      const record = history.reduce(applyAsActor, initialRecord);

      assert.deepEqual(applyAsActor(record, history.at(-1)), record);
    });
  });
}

test("builds a created record with the change's id and author", () => {
  const company = applyAsActor(undefined, {
    entity: 'company',
    op: 'create',
    entityId: 'company',
    payload: { name: 'Lis' },
  });

  assert.deepEqual([company.id, company.ownerId], ['company', ACTOR.userId]);
});

test('keeps the confirmed record under a create that is still queued', () => {
  const confirmed = createDocument({ registerNo: 'INV/2027/1' });

  assert.equal(applyAsActor(confirmed, { op: 'create', payload: { title: 'Pine' } }), confirmed);
});

test('does not restore a missing record with an update', () => {
  assert.equal(applyAsActor(undefined, { payload: { title: 'Pine' } }), undefined);
});

test('removes a deleted record', () => {
  assert.equal(applyAsActor(createDocument(), { op: 'delete' }), undefined);
});

test('keeps a document in its workflow under an unarchive that is still queued', () => {
  const document = createDocument({ status: 'in_workflow', previousStatus: 'registered' });

  assert.equal(applyAsActor(document, { action: 'unarchive' }).status, 'in_workflow');
});

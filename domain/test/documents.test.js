import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appendVersion, listAttachments } from '../src/attachments.js';
import {
  canAddVersion,
  canArchiveDocument,
  canDeleteDocument,
  canEditDocument,
  canShareDocument,
} from '../src/documentPermissions.js';
import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
  editDocument,
  formatRegisterNumber,
  restoreStatus,
  suspendStatus,
  validateDocument,
} from '../src/documents.js';
import { assertProperty } from './support/assertProperty.js';
import { ACTOR, createDocument } from './support/fixtures.js';

test('formats a register number with the prefix of its type', () => {
  assert.deepEqual(
    DOCUMENT_TYPES.map(type => formatRegisterNumber({ type, year: 2026, sequence: 41 })),
    ['IN/2026/41', 'OUT/2026/41', 'INT/2026/41', 'CON/2026/41', 'INV/2026/41'],
  );
});

test('ignores fields outside the allow-list', () => {
  assert.deepEqual(
    editDocument(createDocument(), { status: 'approved', ownerId: 'jan' }),
    createDocument(),
  );
});

test('keeps an approval through an edit that changes nothing', () => {
  const document = createDocument({ status: 'approved' });

  assert.equal(editDocument(document, { title: ` ${document.title} ` }).status, 'approved');
});

test('does not restore an approval after a version was added in a workflow', () => {
  const inWorkflow = suspendStatus(createDocument({ status: 'approved' }), 'in_workflow');

  assert.equal(
    restoreStatus(appendVersion(inWorkflow, { id: 'version' }, ACTOR)).status,
    'registered',
  );
});

test('requires a currency with an amount', () => {
  assert.deepEqual(validateDocument(createDocument({ amountGross: '1.00' })), [
    { field: 'currency', code: 'required' },
  ]);
});

test("numbers each attachment's versions from 1 without gaps", () => {
  assertProperty(fc.array(fc.constantFrom('a', 'b', 'c')), attachmentIds => {
    const document = attachmentIds.reduce(
      (previous, attachmentId, index) =>
        appendVersion(previous, { id: `version-${index}`, attachmentId }, ACTOR),
      createDocument(),
    );

    for (const { versions } of listAttachments(document)) {
      assert.ok(versions.every((version, index) => version.versionNo === versions.length - index));
    }
  });
});

for (const [canPerform, expectedStatuses] of [
  [canEditDocument, ['draft', 'registered', 'approved', 'rejected']],
  [canAddVersion, ['draft', 'registered', 'approved', 'rejected']],
  [canDeleteDocument, ['draft']],
  [canArchiveDocument, ['registered', 'approved', 'rejected']],
  [canShareDocument, ['registered', 'in_workflow', 'approved', 'rejected', 'archived']],
]) {
  test(`${canPerform.name} allows the owner in ${expectedStatuses.join(', ')}`, () => {
    const owner = { id: ACTOR.userId, role: 'employee' };

    assert.deepEqual(
      DOCUMENT_STATUSES.filter(status => canPerform(owner, createDocument({ status }))),
      expectedStatuses,
    );
  });
}

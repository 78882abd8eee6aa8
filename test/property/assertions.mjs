import assert from 'node:assert/strict';

import { READER_RULES } from '../../server/src/access/readerRules.js';
import { toReaderRow } from '../../server/src/access/readers.js';
import { ENTITY_TABLES } from '../../server/src/db/entityTables.js';
import { findReadableRecord } from '../../server/src/records/readableRecords.js';
import { selectConfirmedTable } from '../../src/sync/overlay.js';
import { selectFailedSaves } from '../../src/sync/queueSelectors.js';

/** The server accepts these without a write when the record is already in the requested state. */
const IDEMPOTENT_OPERATIONS = ['task/complete', 'task/reopen', 'company/delete', 'document/share'];

const SELECT_NOTIFICATION = `SELECT recipient_id AS recipientId, target_type AS targetType,
  target_id AS targetId FROM notifications WHERE id = @id`;

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value ?? null));
}

/** Evaluates the rule itself, so that a stale `record_readers` row cannot hide a leak. */
function isReader(context, entity, id) {
  const { database, user } = context;
  if (entity === 'notification') {
    const { recipientId, targetType, targetId } = database.getRow(SELECT_NOTIFICATION, { id });
    return recipientId === user.id && isReader(context, targetType, targetId);
  }
  if (!(entity in READER_RULES)) return true;
  const { userId, everyoneId, adminsId, financeId } = user.accessParameters;
  const readers = READER_RULES[entity](database, id).map(reader =>
    toReaderRow(database, user.orgId, reader),
  );
  return readers.some(({ readerId }) =>
    [userId, everyoneId, adminsId, financeId].includes(readerId),
  );
}

export function assertCacheEqualsServer(server, device) {
  const { store, userId } = device.getSession();
  const context = server.createUserContext(userId);
  for (const [entity, table] of Object.entries(ENTITY_TABLES)) {
    const expectedEntries = server.database
      .getValues(`SELECT id FROM ${table}`)
      .filter(id => isReader(context, entity, id))
      .map(id => [id, copyAsJson(findReadableRecord(context, entity, id))]);
    assert.deepEqual(
      { device: device.name, [entity]: selectConfirmedTable(store.getState(), entity) },
      { device: device.name, [entity]: Object.fromEntries(expectedEntries) },
    );
  }
}

async function assertInputKept(device, { id, change, request }, failedSave) {
  const failedChange = failedSave.changes.find(other => other.id === id);
  assert.deepEqual(copyAsJson(failedChange.payload), copyAsJson(change.payload));
  assert.deepEqual(failedSave.form, request.form);
  for (const { fileKey, fileName } of request.uploads ?? []) {
    const uri = await device.adapters.files.outbox.findUri(`${fileKey}/${fileName}`);
    assert.ok(uri, `the outbox has lost fileKey=${fileKey} of a failed save`);
  }
}

/** Checks each change that the signed-in user saved on `device`, and returns its outcome. */
export async function assertChangesSettled(model, device) {
  const state = device.getSession().store.getState();
  assert.deepEqual(state.queue.pendingChanges, []);

  const outcomes = [];
  for (const saved of model.listSavedChanges()) {
    if (saved.writer !== device.getWriter()) continue;
    const { id, change } = saved;
    const operation = `${change.entity}/${change.action ?? change.op}`;
    const effectCount = model.getEffectCount(id);
    const failedSave = selectFailedSaves(state).find(save =>
      save.changes.some(other => other.id === id),
    );

    if (effectCount !== undefined) {
      const allowedCounts = IDEMPOTENT_OPERATIONS.includes(operation) ? [0, 1] : [1];
      assert.ok(allowedCounts.includes(effectCount), `${operation} has effectCount=${effectCount}`);
      assert.ok(!failedSave, `${operation} was applied and also reported as failed`);
      outcomes.push('applied');
    } else if (failedSave) {
      await assertInputKept(device, saved, failedSave);
      outcomes.push(failedSave.problem.code);
    } else {
      assert.ok(model.isUndone(id), `${operation} was neither applied nor reported`);
      outcomes.push('undone');
    }
  }
  return outcomes;
}

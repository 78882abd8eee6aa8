import { toMinorUnits } from '@parafa/domain/money';
import { getProcessSearchValues } from '@parafa/domain/processes';

import { toAmountSql, toBooleanSql } from '../../db/jsonColumns.js';
import {
  decodeSequenceCursor,
  listNewestFirst,
  serializePage,
  toSequencePage,
} from '../../db/pages.js';
import { updateSearchIndex } from '../../db/searchIndex.js';

const STEP_JSON = `json_object(
  'id', steps.id, 'instanceId', process_id, 'order', step_order, 'name', steps.name, 'kind', kind,
  'instructions', instructions, 'assigneeRole', assignee_role, 'assigneeUserId', assignee_user_id,
  'minAmount', ${toAmountSql('min_amount')},
  'isBelowThreshold', ${toBooleanSql('is_below_threshold')},
  'dueDays', due_days, 'assigneeId', assignee_id, 'status', steps.status, 'activatedAt', activated_at,
  'dueAt', due_at, 'finishedAt', steps.finished_at, 'finishedBy', finished_by, 'comment', comment,
  'absentUserId', absent_user_id, 'reassignments', json(reassignments))`;

const PROCESS_JSON = `json_object(
  'id', id, 'orgId', org_id, 'templateId', template_id, 'name', name, 'title', title,
  'description', description, 'targetType', target_type, 'targetId', target_id, 'status', status,
  'currentStep', current_step, 'startedBy', started_by, 'ownerId', owner_id,
  'requesterId', requester_id,
  'startedAt', started_at, 'finishedAt', finished_at, 'cancelledBy', cancelled_by,
  'cancelReason', cancel_reason, 'updatedAt', updated_at,
  'steps', (SELECT json_group_array(${STEP_JSON} ORDER BY step_order) FROM steps
   WHERE process_id = processes.id))`;

export const PROCESS_LIST = {
  entity: 'process',
  recordSql: PROCESS_JSON,
  filters: {
    status: { anyOfColumn: 'processes.status' },
    targetType: { sql: 'processes.target_type = @targetType' },
    targetId: { sql: 'processes.target_id = @targetId', isSelective: true },
    ownerId: { sql: 'processes.owner_id = @ownerId', isSelective: true },
    assigneeId: {
      sql: `processes.sequence IN (
        SELECT parent.sequence FROM steps JOIN processes AS parent ON parent.id = process_id
        WHERE assignee_id = @assigneeId AND steps.status = 'active')`,
      isSelective: true,
    },
  },
};

export function findProcess(database, id) {
  return database.getJson(`SELECT ${PROCESS_JSON} FROM processes WHERE id = @id`, { id });
}

export function findRunningProcess(database, { targetType, targetId }) {
  return database.getJson(
    `SELECT ${PROCESS_JSON} FROM processes
     WHERE target_id = @targetId AND target_type = @targetType AND status = 'running'`,
    { targetType, targetId },
  );
}

export function listProcesses(database, user, query) {
  return listNewestFirst(database, user, PROCESS_LIST, query);
}

export function findProcessIdOfStep(database, id) {
  return database.getValue('SELECT process_id FROM steps WHERE id = @id', { id }) ?? null;
}

/** The processes whose active approval `userId` holds, or a substitute holds for them. */
export function listProcessIdsAwaitingApproval(database, { orgId, userId }) {
  return database.getValues(
    `SELECT process_id FROM steps
     WHERE org_id = @orgId AND status = 'active' AND kind = 'approval'
       AND @userId IN (assignee_id, absent_user_id)`,
    { orgId, userId },
  );
}

/** The user's own steps with one status, newest first. An assignee may always read their process. */
export function listOwnSteps(database, user, { status, cursor, limit }) {
  const sequences = database.getValues(
    `SELECT sequence FROM steps
     WHERE assignee_id = @userId AND status = @status AND sequence < @beforeSequence
     ORDER BY sequence DESC LIMIT +@rowCount`,
    { userId: user.id, status, beforeSequence: decodeSequenceCursor(cursor), rowCount: limit + 1 },
  );
  const source = { table: 'steps', recordSql: STEP_JSON };
  return serializePage(database, user, source, toSequencePage(sequences, limit));
}

function saveStep(database, step) {
  database.execute(
    `INSERT INTO steps (id, org_id, process_id, step_order, name, kind, instructions, assignee_role,
       assignee_user_id, due_days, assignee_id, status, activated_at, due_at, finished_at, finished_by,
       min_amount, is_below_threshold, comment, absent_user_id, reassignments, template_id, requester_id)
     VALUES (@id, @orgId, @instanceId, @order, @name, @kind, @instructions, @assigneeRole,
       @assigneeUserId, @dueDays, @assigneeId, @status, @activatedAt, @dueAt, @finishedAt, @finishedBy,
       @minAmount, @isBelowThreshold, @comment, @absentUserId, @reassignments, @templateId, @requesterId)
     ON CONFLICT (id) DO UPDATE SET assignee_user_id = @assigneeUserId, assignee_id = @assigneeId,
       status = @status, activated_at = @activatedAt, due_at = @dueAt, finished_at = @finishedAt,
       finished_by = @finishedBy, comment = @comment, absent_user_id = @absentUserId,
       reassignments = @reassignments`,
    {
      ...step,
      reassignments: JSON.stringify(step.reassignments),
      minAmount: step.minAmount && toMinorUnits(step.minAmount),
      isBelowThreshold: Number(step.isBelowThreshold),
    },
  );
  if (step.isBelowThreshold) return;
  database.execute(
    'INSERT OR IGNORE INTO process_participants (process_id, user_id) VALUES (@instanceId, @assigneeId)',
    step,
  );
}

export function saveProcess(database, process) {
  database.execute(
    `INSERT INTO processes (id, org_id, template_id, name, title, description, target_type, target_id,
       status, current_step, started_by, owner_id, requester_id, started_at, finished_at)
     VALUES (@id, @orgId, @templateId, @name, @title, @description, @targetType, @targetId,
       @status, @currentStep, @startedBy, @ownerId, @requesterId, @startedAt, @finishedAt)
     ON CONFLICT (id) DO UPDATE SET status = @status, current_step = @currentStep, owner_id = @ownerId,
       finished_at = @finishedAt, cancelled_by = @cancelledBy, cancel_reason = @cancelReason`,
    process,
  );
  const { orgId, templateId, requesterId } = process;
  for (const step of process.steps) saveStep(database, { ...step, orgId, templateId, requesterId });
}

export function indexProcess(database, process) {
  updateSearchIndex(
    database,
    { entity: 'process', id: process.id },
    getProcessSearchValues(process),
  );
}

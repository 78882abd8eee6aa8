import { FINANCE_CLAIM_STATUSES } from '@parafa/domain/claimFlow';
import { isNumberedInvoice } from '@parafa/domain/invoicePayments';

import {
  getAdminsId,
  getEveryoneId,
  getFinanceId,
  getManagerReader,
  toReaders,
} from './readers.js';

function listParticipantIds(database, targetType, targetId) {
  return database.getValues(
    `SELECT user_id FROM processes JOIN process_participants ON process_id = processes.id
     WHERE target_id = @targetId AND target_type = @targetType`,
    { targetType, targetId },
  );
}

function listClaimReaders(database, id) {
  const claim = database.getRow(
    `SELECT org_id AS orgId, status, user_id AS userId, approver_id AS approverId
     FROM expense_claims WHERE id = @id`,
    { id },
  );
  // A process outlives a claim that was withdrawn and then deleted.
  if (!claim) return [];
  if (claim.status === 'draft') return toReaders([claim.userId]);

  return [
    getManagerReader(database, claim.userId),
    ...toReaders([
      claim.userId,
      claim.approverId,
      getAdminsId(claim.orgId),
      FINANCE_CLAIM_STATUSES.includes(claim.status) && getFinanceId(claim.orgId),
      ...listParticipantIds(database, 'expense_claim', id),
    ]),
  ];
}

function listDocumentReaders(database, id) {
  const document = database.getRow(
    `SELECT org_id AS orgId, type, status, owner_id AS ownerId, addressee_id AS addresseeId,
       is_shared_with_company AS isSharedWithCompany, shared_with_user_ids AS sharedWithUserIds
     FROM documents WHERE id = @id`,
    { id },
  );
  if (document.status === 'draft') return toReaders([document.ownerId]);

  return [
    getManagerReader(database, document.addresseeId ?? document.ownerId),
    ...toReaders([
      document.ownerId,
      document.addresseeId,
      getAdminsId(document.orgId),
      isNumberedInvoice(document) && getFinanceId(document.orgId),
      document.isSharedWithCompany && getEveryoneId(document.orgId),
      ...JSON.parse(document.sharedWithUserIds),
      ...listParticipantIds(database, 'document', id),
    ]),
  ];
}

function listEventReaders(database, id) {
  const { orgId, ownerId, attendeeIds } = database.getRow(
    'SELECT org_id AS orgId, owner_id AS ownerId, attendee_ids AS attendeeIds FROM events WHERE id = @id',
    { id },
  );
  return toReaders([ownerId, ...JSON.parse(attendeeIds), getAdminsId(orgId)]);
}

function listTargetReaders(database, { orgId, targetType, targetId }) {
  if (targetType === 'none') return [];
  return READER_RULES[targetType]?.(database, targetId) ?? toReaders([getEveryoneId(orgId)]);
}

function listProcessReaders(database, id) {
  const process = database.getRow(
    `SELECT org_id AS orgId, started_by AS startedBy, owner_id AS ownerId, target_type AS targetType,
       target_id AS targetId
     FROM processes WHERE id = @id`,
    { id },
  );
  const assigneeIds = database.getValues(
    'SELECT user_id FROM process_participants WHERE process_id = @id',
    { id },
  );
  return [
    ...toReaders([process.startedBy, process.ownerId, ...assigneeIds, getAdminsId(process.orgId)]),
    ...listTargetReaders(database, process),
  ];
}

function listTaskReaders(database, id) {
  const task = database.getRow(
    'SELECT org_id AS orgId, creator_id AS creatorId, assignee_id AS assigneeId FROM tasks WHERE id = @id',
    { id },
  );
  return [
    getManagerReader(database, task.assigneeId),
    ...toReaders([task.creatorId, task.assigneeId, getAdminsId(task.orgId)]),
  ];
}

function listCommentReaders(database, id) {
  const comment = database.getRow(
    'SELECT org_id AS orgId, target_type AS targetType, target_id AS targetId FROM comments WHERE id = @id',
    { id },
  );
  return listTargetReaders(database, comment);
}

/** Who may read a record of each restricted entity. The whole organisation reads any other entity. */
export const READER_RULES = {
  comment: listCommentReaders,
  document: listDocumentReaders,
  event: listEventReaders,
  expense_claim: listClaimReaders,
  process: listProcessReaders,
  task: listTaskReaders,
};

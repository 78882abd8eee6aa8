import {
  listClaimReaders,
  listDocumentReaders,
  listEventReaders,
  listProcessReaders,
  listTaskReaders,
  UNRESTRICTED_READERS,
} from '@parafa/domain/readers';

function listParticipantIds(database, targetType, targetId) {
  return database.getValues(
    `SELECT user_id FROM processes JOIN process_participants ON process_id = processes.id
     WHERE target_id = @targetId AND target_type = @targetType`,
    { targetType, targetId },
  );
}

function loadClaimReaders(database, id) {
  const claim = database.getRow(
    'SELECT status, user_id AS userId, approver_id AS approverId FROM expense_claims WHERE id = @id',
    { id },
  );
  // A process outlives a claim that was withdrawn and then deleted.
  if (!claim) return [];
  return listClaimReaders(claim, listParticipantIds(database, 'expense_claim', id));
}

function loadDocumentReaders(database, id) {
  const row = database.getRow(
    `SELECT type, status, owner_id AS ownerId, addressee_id AS addresseeId,
       is_shared_with_company AS isSharedWithCompany, shared_with_user_ids AS sharedWithUserIds
     FROM documents WHERE id = @id`,
    { id },
  );
  const document = { ...row, sharedWithUserIds: JSON.parse(row.sharedWithUserIds) };
  return listDocumentReaders(document, listParticipantIds(database, 'document', id));
}

function loadEventReaders(database, id) {
  const row = database.getRow(
    'SELECT owner_id AS ownerId, attendee_ids AS attendeeIds FROM events WHERE id = @id',
    { id },
  );
  return listEventReaders({ ...row, attendeeIds: JSON.parse(row.attendeeIds) });
}

function loadTargetReaders(database, { targetType, targetId }) {
  if (targetType === 'none') return [];
  return READER_RULES[targetType]?.(database, targetId) ?? UNRESTRICTED_READERS;
}

function loadProcessReaders(database, id) {
  const process = database.getRow(
    `SELECT started_by AS startedBy, owner_id AS ownerId, target_type AS targetType, target_id AS targetId
     FROM processes WHERE id = @id`,
    { id },
  );
  const participantIds = database.getValues(
    'SELECT user_id FROM process_participants WHERE process_id = @id',
    { id },
  );
  return listProcessReaders(process, participantIds, loadTargetReaders(database, process));
}

function loadTaskReaders(database, id) {
  const task = database.getRow(
    'SELECT creator_id AS creatorId, assignee_id AS assigneeId FROM tasks WHERE id = @id',
    { id },
  );
  return listTaskReaders(task);
}

function loadCommentReaders(database, id) {
  const comment = database.getRow(
    'SELECT target_type AS targetType, target_id AS targetId FROM comments WHERE id = @id',
    { id },
  );
  return loadTargetReaders(database, comment);
}

/** Who may read a record of each restricted entity. The whole organisation reads any other entity. */
export const READER_RULES = {
  comment: loadCommentReaders,
  document: loadDocumentReaders,
  event: loadEventReaders,
  expense_claim: loadClaimReaders,
  process: loadProcessReaders,
  task: loadTaskReaders,
};

import { listNewestFirst } from '../../db/pages.js';

const SELECT_COMMENT = `
  SELECT id, org_id AS orgId, target_type AS targetType, target_id AS targetId, author_id AS authorId,
    body, mentioned_user_ids AS mentionedUserIds, created_at AS createdAt, updated_at AS updatedAt
  FROM comments`;

function toComment(row) {
  return { ...row, mentionedUserIds: JSON.parse(row.mentionedUserIds) };
}

const COMMENT_LIST = {
  entity: 'comment',
  selectSql: SELECT_COMMENT,
  toRecord: toComment,
  filters: {
    targetType: { sql: 'comments.target_type = @targetType' },
    targetId: { sql: 'comments.target_id = @targetId', isSelective: true },
  },
};

export function findComment(database, id) {
  const row = database.getRow(`${SELECT_COMMENT} WHERE id = @id`, { id });
  return row && toComment(row);
}

export function listComments(database, user, query) {
  return listNewestFirst(database, user, COMMENT_LIST, query);
}

export function listCommentIds(database, { targetType, targetId }) {
  return database.getValues(
    'SELECT id FROM comments WHERE target_id = @targetId AND target_type = @targetType',
    { targetType, targetId },
  );
}

export function saveComment(database, comment) {
  database.execute(
    `INSERT INTO comments (id, org_id, target_type, target_id, author_id, body, mentioned_user_ids, created_at)
     VALUES (@id, @orgId, @targetType, @targetId, @authorId, @body, @mentionedUserIds, @createdAt)
     ON CONFLICT (id) DO UPDATE SET body = @body, mentioned_user_ids = @mentionedUserIds`,
    { ...comment, mentionedUserIds: JSON.stringify(comment.mentionedUserIds) },
  );
}

export function deleteCommentRow(database, id) {
  database.execute('DELETE FROM comments WHERE id = @id', { id });
}

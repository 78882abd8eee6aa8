import { listNewestFirst } from '../../db/pages.js';

const SELECT_COMMENT = `
  SELECT id, org_id AS orgId, target_type AS targetType, target_id AS targetId, author_id AS authorId,
    body, created_at AS createdAt, updated_at AS updatedAt
  FROM comments`;

const COMMENT_LIST = {
  entity: 'comment',
  selectSql: SELECT_COMMENT,
  toRecord: row => row,
  filters: {
    targetType: { sql: 'comments.target_type = @targetType' },
    targetId: { sql: 'comments.target_id = @targetId', isSelective: true },
  },
};

export function findComment(database, id) {
  return database.getRow(`${SELECT_COMMENT} WHERE id = @id`, { id });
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
    `INSERT INTO comments (id, org_id, target_type, target_id, author_id, body, created_at)
     VALUES (@id, @orgId, @targetType, @targetId, @authorId, @body, @createdAt)
     ON CONFLICT (id) DO UPDATE SET body = @body`,
    comment,
  );
}

export function deleteCommentRow(database, id) {
  database.execute('DELETE FROM comments WHERE id = @id', { id });
}

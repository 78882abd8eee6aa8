import { listNewestFirst } from '../../db/pages.js';

const COMMENT_JSON = `json_object(
  'id', id, 'orgId', org_id, 'targetType', target_type, 'targetId', target_id,
  'authorId', author_id, 'body', body, 'mentionedUserIds', json(mentioned_user_ids),
  'createdAt', created_at, 'updatedAt', updated_at)`;

const COMMENT_LIST = {
  entity: 'comment',
  recordSql: COMMENT_JSON,
  filters: {
    targetType: { sql: 'comments.target_type = @targetType' },
    targetId: { sql: 'comments.target_id = @targetId', isSelective: true },
  },
};

export function findComment(database, id) {
  return database.getJson(`SELECT ${COMMENT_JSON} FROM comments WHERE id = @id`, { id });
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

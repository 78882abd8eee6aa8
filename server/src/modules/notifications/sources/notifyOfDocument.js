import { notifyUsers } from '../notifyUsers.js';

/** A draft is private, so its addressee is notified when it is registered. */
function findNewAddresseeId(database, { id, action, fields }) {
  const isReaddressed = action === 'update' && 'addresseeId' in fields;
  if (action !== 'register' && !isReaddressed) return undefined;
  const sql = "SELECT addressee_id FROM documents WHERE id = @id AND status != 'draft'";
  return database.getValue(sql, { id });
}

export function notifyOfDocument(context, write) {
  const target = { targetType: 'document', targetId: write.id };
  const addresseeId = findNewAddresseeId(context.database, write);
  notifyUsers(context, [addresseeId], { ...target, kind: 'document_addressed' });
  notifyUsers(context, write.fields.sharedWithUserIds ?? [], {
    ...target,
    kind: 'document_shared',
  });
}

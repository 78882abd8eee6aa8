import { findDocument } from '../../documents/repository.js';
import { commitDocument } from '../../documents/service.js';

export function transferDocuments(context, { leaver, successor }) {
  const { database, orgId } = context;
  const replaceLeaver = userId => (userId === leaver.id ? successor.id : userId);
  const ids = database.getValues(
    'SELECT id FROM documents WHERE org_id = @orgId AND @leaverId IN (owner_id, addressee_id)',
    { orgId, leaverId: leaver.id },
  );

  for (const id of ids) {
    const previous = findDocument(database, id);
    const document = {
      ...previous,
      ownerId: replaceLeaver(previous.ownerId),
      addresseeId: replaceLeaver(previous.addresseeId),
    };
    commitDocument(context, { action: 'transfer', previous, document });
  }
}

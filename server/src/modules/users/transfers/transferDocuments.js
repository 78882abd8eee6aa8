import { replaceLeaver } from '@parafa/domain/successors';

import { findDocument } from '../../documents/repository.js';
import { commitDocument } from '../../documents/service.js';

export function transferDocuments(context, transfer) {
  const { database, orgId } = context;
  const ids = database.getValues(
    'SELECT id FROM documents WHERE org_id = @orgId AND @leaverId IN (owner_id, addressee_id)',
    { orgId, leaverId: transfer.leaver.id },
  );

  for (const id of ids) {
    const previous = findDocument(database, id);
    const document = {
      ...previous,
      ownerId: replaceLeaver(previous.ownerId, transfer),
      addresseeId: replaceLeaver(previous.addresseeId, transfer),
    };
    commitDocument(context, { action: 'transfer', previous, document });
  }
}

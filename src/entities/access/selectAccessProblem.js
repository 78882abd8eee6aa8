import { canShareDocument } from '@parafa/domain/documentPermissions';
import { isAmongReaders } from '@parafa/domain/readers';

import { selectReaders } from './selectReaders';
import { selectConfirmedTable, selectRecord } from '../../sync/overlay';
import { selectCurrentUser } from '../users/useCurrentUser';

/** The id of the document whose sharing opens the record to others, or null. */
export function selectShareableDocumentId(state, entity, id) {
  if (entity === 'document') return id;
  const process = entity === 'process' ? selectRecord(state, entity, id) : undefined;
  return process?.targetType === 'document' ? process.targetId : null;
}

/**
 * Why the user cannot open the record, as far as the cache tells, or null. `unshared` is the case
 * that the signed-in user can resolve by sharing a document. The server decides access.
 *
 * @returns {'draft' | 'unshared' | 'restricted' | null}
 */
export function selectAccessProblem(state, entity, id, userId) {
  const usersById = selectConfirmedTable(state, 'user');
  const user = usersById[userId];
  if (!user || userId === state.userId) return null;
  if (isAmongReaders(user, selectReaders(state, entity, id), usersById)) return null;
  if (selectRecord(state, entity, id).status === 'draft') return 'draft';

  const document = selectRecord(state, 'document', selectShareableDocumentId(state, entity, id));
  const canShare = document !== undefined && canShareDocument(selectCurrentUser(state), document);
  return canShare ? 'unshared' : 'restricted';
}

import { DOCUMENT_STATUSES } from '@parafa/domain/documents';

import { applyRunningProcess } from '../../entities/documents/applyRunningProcess';

export const EMPTY_FILTERS = { types: [], statuses: [], isAwaitingMe: false, isMine: false };

const CURRENT_STATUSES = DOCUMENT_STATUSES.filter(status => status !== 'archived');

export function hasActiveFilters({ types, statuses, isAwaitingMe, isMine }) {
  return types.length > 0 || statuses.length > 0 || isAwaitingMe || isMine;
}

/** The Status filter or a search asks for archived documents; browsing leaves them out. */
function listVisibleStatuses({ statuses }, isSearching) {
  if (statuses.length > 0) return statuses;
  return isSearching ? DOCUMENT_STATUSES : CURRENT_STATUSES;
}

export function createDocumentFilter(filters, context) {
  const { userId, isSearching, awaitingIds, runningProcesses } = context;
  const { types, isAwaitingMe, isMine } = filters;
  const statuses = listVisibleStatuses(filters, isSearching);
  return document =>
    statuses.includes(applyRunningProcess(document, runningProcesses.get(document.id)).status) &&
    (types.length === 0 || types.includes(document.type)) &&
    (!isMine || document.ownerId === userId) &&
    (!isAwaitingMe || awaitingIds.has(document.id));
}

/** The same filter as query parameters. Null for "Awaiting me": the cache holds all open work. */
export function toListParams(filters, { userId, isSearching }) {
  if (filters.isAwaitingMe) return null;
  return {
    type: filters.types,
    status: listVisibleStatuses(filters, isSearching),
    ownerId: filters.isMine ? userId : undefined,
  };
}

import { canApprove, isAdmin } from '@parafa/domain/users';

import {
  getConfirmedStep,
  isAwaitingApproval,
  isAwaitingUser,
} from '../../entities/processes/processState';

/**
 * @typedef {object} InboxView
 * @property {string} segment The segment that is selected while the view shows.
 * @property {(process: object, context: { userId: string, users: object }) => boolean} isListed
 * @property {(userId: string) => object | null} getParams The server's query, or null where the
 *   cache holds the whole list.
 */

function isTeamProcess(process, { userId, users }) {
  const involvedIds = [process.startedBy, getConfirmedStep(process)?.assigneeId];
  return process.status === 'running' && involvedIds.some(id => users[id]?.managerId === userId);
}

/** @type {Record<string, InboxView>} By the route's `view` parameter. */
export const INBOX_VIEWS = {
  mine: {
    segment: 'mine',
    isListed: (process, { userId }) => isAwaitingUser(process, userId),
    getParams: () => null,
  },
  approvals: {
    segment: 'mine',
    isListed: (process, { userId }) => isAwaitingApproval(process, userId),
    getParams: () => null,
  },
  started: {
    segment: 'started',
    isListed: (process, { userId }) => process.ownerId === userId,
    getParams: userId => ({ ownerId: userId }),
  },
  team: { segment: 'team', isListed: isTeamProcess, getParams: () => ({ status: 'running' }) },
  company: {
    segment: 'team',
    isListed: process => process.status === 'running',
    getParams: () => ({ status: 'running' }),
  },
};

export function listSegments(user) {
  return canApprove(user) ? ['mine', 'started', 'team'] : ['mine', 'started'];
}

/** A link can name any view, and a role can change while one is open. */
export function resolveViewName(requestedName, user) {
  if (requestedName === 'company' && !isAdmin(user)) return 'mine';
  return listSegments(user).includes(INBOX_VIEWS[requestedName]?.segment) ? requestedName : 'mine';
}

import { FINANCE_CLAIM_STATUSES } from './claimFlow.js';
import { isNumberedInvoice } from './invoicePayments.js';
import { isAdmin } from './users.js';

/**
 * Who may read a record: one user, whoever manages one user, or a group. The server stores these
 * entries for its access checks, and the app uses them to say who cannot open a record.
 *
 * @typedef {object} Reader
 * @property {string} [userId]
 * @property {string} [managedUserId]
 * @property {'everyone' | 'admins' | 'finance'} [group]
 * @property {string} [reason] Why a user or a manager reads the record.
 */

const EVERYONE = { group: 'everyone' };
const ADMINS = { group: 'admins' };
const FINANCE = { group: 'finance' };

const GROUP_PREDICATES = {
  everyone: () => true,
  admins: isAdmin,
  finance: user => Boolean(user.canManageFinance),
};

/** Skips empty `userIds`, so that a rule can list an optional user. */
function listUsers(reason, userIds) {
  return userIds.filter(Boolean).map(userId => ({ reason, userId }));
}

/** @param {string[]} participantIds Everyone who has held a step of a process on the claim. */
export function listClaimReaders(claim, participantIds) {
  const claimants = listUsers('claimant', [claim.userId]);
  if (claim.status === 'draft') return claimants;

  return [
    ...claimants,
    { reason: 'manager', managedUserId: claim.userId },
    ...listUsers('approver', [claim.approverId]),
    ...listUsers('participant', participantIds),
    ADMINS,
    FINANCE_CLAIM_STATUSES.includes(claim.status) && FINANCE,
  ].filter(Boolean);
}

/** @param {string[]} participantIds Everyone who has held a step of a process on the document. */
export function listDocumentReaders(document, participantIds) {
  const owners = listUsers('owner', [document.ownerId]);
  if (document.status === 'draft') return owners;

  return [
    ...owners,
    ...listUsers('addressee', [document.addresseeId]),
    { reason: 'manager', managedUserId: document.addresseeId ?? document.ownerId },
    ...listUsers('participant', participantIds),
    ...listUsers('shared', document.sharedWithUserIds),
    ADMINS,
    isNumberedInvoice(document) && FINANCE,
    document.isSharedWithCompany && EVERYONE,
  ].filter(Boolean);
}

export function listEventReaders(event) {
  return [
    ...listUsers('owner', [event.ownerId]),
    ...listUsers('attendee', event.attendeeIds),
    ADMINS,
  ];
}

/**
 * @param {string[]} participantIds Everyone who has held one of the process's steps.
 * @param {Reader[]} targetReaders Those of the record that it runs on. Empty without a target.
 */
export function listProcessReaders(process, participantIds, targetReaders) {
  return [
    ...listUsers('starter', [process.startedBy]),
    ...listUsers('owner', [process.ownerId]),
    ...listUsers('participant', participantIds),
    ADMINS,
    ...targetReaders,
  ];
}

export function listTaskReaders(task) {
  return [
    ...listUsers('creator', [task.creatorId]),
    ...listUsers('assignee', [task.assigneeId]),
    { reason: 'manager', managedUserId: task.assigneeId },
    ADMINS,
  ];
}

/** The readers of a record whose entity has no rule of its own. */
export const UNRESTRICTED_READERS = [EVERYONE];

/** The one user whom `reader` names. Empty for a group, and for the manager of a user with none. */
export function getReaderUserId(reader, usersById) {
  return reader.userId ?? usersById[reader.managedUserId]?.managerId;
}

export function isAmongReaders(user, readers, usersById) {
  return readers.some(reader =>
    reader.group
      ? GROUP_PREDICATES[reader.group](user)
      : getReaderUserId(reader, usersById) === user.id,
  );
}

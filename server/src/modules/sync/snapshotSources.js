import { OPEN_CLAIM_STATUSES } from '@parafa/domain/claimFlow';
import { getSnapshotLimit } from '@parafa/domain/limits';
import { getRecentWorkStart } from '@parafa/domain/teamActivity';
import { hasFinanceAccess } from '@parafa/domain/users';

import { EMPTY_PAGE_JSON, parsePage, SORT_KEY_CURSOR_TYPES } from '../../db/pages.js';
import { findReadableRecord } from '../../records/readableRecords.js';
import { listActivities } from '../activities/repository.js';
import { listBookings } from '../bookings/repository.js';
import { listClaims } from '../claims/repository.js';
import { listComments } from '../comments/repository.js';
import { listRecentCompanies } from '../companies/repository.js';
import { listRecentContacts } from '../contacts/repository.js';
import { listDocuments } from '../documents/repository.js';
import { listEvents } from '../events/repository.js';
import { listExpenseCategories } from '../expenseCategories/repository.js';
import { listMileageRates } from '../mileageRates/repository.js';
import { listNotifications } from '../notifications/repository.js';
import { listOpportunities } from '../opportunities/repository.js';
import { listOrganisations } from '../organisations/repository.js';
import { listRecentProducts } from '../products/repository.js';
import { listResources } from '../resources/repository.js';
import { listTasks } from '../tasks/repository.js';
import { listTeamDocuments, listTeamProcesses, listTeamTasks } from '../team/repository.js';
import { listTemplates } from '../templates/repository.js';
import { listUsers } from '../users/repository.js';
import { listProcesses } from '../workflow/repository.js';

/**
 * @typedef {object} SnapshotSource
 * @property {string} entity
 * @property {(database, user, query) => import('../../db/pages.js').PageJson} listRecords
 * @property {(context) => object} [getFilter]
 * @property {string[]} [cursorTypes] For a list that is not newest first.
 * @property {number} [maxRecordCount] Unlimited when absent.
 * @property {(context, record) => object[]} [listRelated] Further changes to send with a record.
 */

/** With the recent documents, it stays under the size at which a phone rebuilds its cache. */
const MAX_UNPAID_INVOICE_COUNT = 1000;

/** The app can show nothing before it has the user, so they do not wait for their page of users. */
function listCurrentUser(context) {
  const id = context.userId;
  return [{ entity: 'user', id, record: findReadableRecord(context, 'user', id) }];
}

function listTargetComments({ database, user }, target) {
  const query = { ...target, limit: getSnapshotLimit('comment') };
  const { items } = parsePage(listComments(database, user, query));
  return items.map(record => ({ entity: 'comment', id: record.id, record }));
}

/** A step can be decided offline only with its target and the target's comments at hand. */
function listTargetWithComments(context, { targetType, targetId }) {
  const target = targetId && findReadableRecord(context, targetType, targetId);
  if (!target) return [];

  return [
    { entity: targetType, id: targetId, record: target },
    ...listTargetComments(context, { targetType, targetId }),
  ];
}

/** An assignee works on a task offline with its comments and its related record. */
function listTaskDependencies(context, { id, relatedType, relatedId }) {
  return [
    ...listTargetComments(context, { targetType: 'task', targetId: id }),
    ...listTargetWithComments(context, { targetType: relatedType, targetId: relatedId }),
  ];
}

function listUnpaidInvoices(database, user, query) {
  if (!hasFinanceAccess(user)) return EMPTY_PAGE_JSON;
  return listDocuments(database, user, { ...query, isUnpaidInvoice: true });
}

function defineTeamSource(entity, listRecords) {
  return { entity, listRecords, getFilter: ({ now }) => ({ since: getRecentWorkStart(now) }) };
}

function defineRecentSource(entity, listRecords) {
  return { entity, listRecords, maxRecordCount: getSnapshotLimit(entity) };
}

/**
 * What a snapshot holds, in order: reference data, the user's open work, then recent records.
 *
 * @type {SnapshotSource[]}
 */
export const SNAPSHOT_SOURCES = [
  { entity: 'organisation', listRecords: listOrganisations, listRelated: listCurrentUser },
  { entity: 'user', listRecords: listUsers },
  { entity: 'resource', listRecords: listResources },
  { entity: 'template', listRecords: listTemplates },
  { entity: 'expense_category', listRecords: listExpenseCategories },
  { entity: 'mileage_rate', listRecords: listMileageRates },

  {
    entity: 'process',
    listRecords: listProcesses,
    getFilter: ({ userId }) => ({ assigneeId: userId }),
    listRelated: listTargetWithComments,
  },
  {
    entity: 'process',
    listRecords: listProcesses,
    getFilter: ({ userId }) => ({ ownerId: userId, status: ['running'] }),
    listRelated: listTargetWithComments,
  },
  {
    entity: 'expense_claim',
    listRecords: listClaims,
    getFilter: ({ userId }) => ({ approverId: userId, status: ['submitted'] }),
    listRelated: (context, { id }) =>
      listTargetComments(context, { targetType: 'expense_claim', targetId: id }),
  },
  {
    entity: 'expense_claim',
    listRecords: listClaims,
    getFilter: ({ userId }) => ({ claimantId: userId, status: OPEN_CLAIM_STATUSES }),
  },
  { entity: 'expense_claim', listRecords: listClaims, getFilter: () => ({ status: ['approved'] }) },
  {
    entity: 'document',
    listRecords: listDocuments,
    getFilter: ({ userId }) => ({ ownerId: userId, status: ['draft'] }),
  },
  {
    entity: 'document',
    listRecords: listUnpaidInvoices,
    cursorTypes: SORT_KEY_CURSOR_TYPES,
    maxRecordCount: MAX_UNPAID_INVOICE_COUNT,
  },
  {
    entity: 'event',
    listRecords: listEvents,
    getFilter: ({ userId, now }) => ({ participantId: userId, from: now }),
  },
  // Everyone's bookings, so that the phone can check an overlap offline.
  {
    entity: 'booking',
    listRecords: listBookings,
    getFilter: ({ now }) => ({ status: 'active', from: now }),
  },
  {
    entity: 'task',
    listRecords: listTasks,
    getFilter: ({ userId }) => ({ assigneeId: userId, status: 'open' }),
    listRelated: listTaskDependencies,
  },
  {
    entity: 'task',
    listRecords: listTasks,
    getFilter: ({ userId }) => ({ creatorId: userId, status: 'open' }),
  },

  defineRecentSource('notification', listNotifications),

  defineTeamSource('task', listTeamTasks),
  defineTeamSource('process', listTeamProcesses),
  defineTeamSource('document', listTeamDocuments),

  defineRecentSource('document', listDocuments),
  defineRecentSource('process', listProcesses),
  defineRecentSource('expense_claim', listClaims),
  defineRecentSource('task', listTasks),
  {
    ...defineRecentSource('event', listEvents),
    getFilter: ({ userId }) => ({ participantId: userId }),
  },
  defineRecentSource('booking', listBookings),
  defineRecentSource('comment', listComments),
  defineRecentSource('product', listRecentProducts),
  defineRecentSource('company', listRecentCompanies),
  defineRecentSource('contact', listRecentContacts),
  // The phone sums the pipeline itself, so it needs every open opportunity.
  { entity: 'opportunity', listRecords: listOpportunities, getFilter: () => ({ isOpen: true }) },
  { ...defineRecentSource('opportunity', listOpportunities), getFilter: () => ({ isOpen: false }) },
  defineRecentSource('activity', listActivities),
];

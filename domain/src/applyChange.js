import { getAbsenceOn } from './absences.js';
import { buildActivity, editActivity } from './activities.js';
import { appendVersion, omitAttachment } from './attachments.js';
import { buildBooking, editBooking, markCancelled } from './bookings.js';
import { CLAIM_COMMAND_REDUCERS } from './claimFlow.js';
import { buildClaim, editClaim, omitLine, upsertLine } from './claims.js';
import { buildComment, editComment } from './comments.js';
import { buildCompany, editCompany } from './companies.js';
import { buildContact, editContact } from './contacts.js';
import {
  buildDocument,
  editDocument,
  markRegistered,
  restoreStatus,
  setSharing,
  suspendStatus,
} from './documents.js';
import { buildEvent, editEvent } from './events.js';
import { buildExpenseCategory, editExpenseCategory } from './expenseCategories.js';
import { markInvoicePaid, markInvoiceUnpaid } from './invoicePayments.js';
import { buildMileageRate, editMileageRate } from './mileageRates.js';
import { markNotificationRead, markReadWatermark } from './notifications.js';
import { buildOpportunity, editOpportunity } from './opportunities.js';
import { applyCancellation, applyDecision, applyReassignment, buildProcess } from './processes.js';
import { buildProduct, editProduct } from './products.js';
import { buildResource, editResource } from './resources.js';
import { buildTask, editTask, markTaskDone, markTaskOpen } from './tasks.js';
import { buildTemplate, editTemplate } from './templates.js';

/**
 * By entity: `create(input, actor)`, and `update` or a command's action as `(record, input, actor)`.
 * A pull can deliver a change's result while the change is still queued, so each is idempotent.
 */
const REDUCERS = {
  activity: { create: buildActivity, update: editActivity },
  booking: { create: buildBooking, update: editBooking, cancel: markCancelled },
  comment: { create: buildComment, update: editComment },
  company: {
    create: buildCompany,
    update: editCompany,
    archive: company => ({ ...company, active: false }),
    unarchive: company => ({ ...company, active: true }),
  },
  contact: { create: buildContact, update: editContact },
  document: {
    create: buildDocument,
    update: editDocument,
    register: (document, _input, actor) => markRegistered(document, actor),
    archive: document => suspendStatus(document, 'archived'),
    unarchive: document => (document.status === 'archived' ? restoreStatus(document) : document),
    share: setSharing,
    'mark-paid': (document, _input, actor) => markInvoicePaid(document, actor),
    'mark-unpaid': markInvoiceUnpaid,
    'add-version': appendVersion,
    'remove-attachment': omitAttachment,
  },
  event: { create: buildEvent, update: editEvent },
  expense_category: { create: buildExpenseCategory, update: editExpenseCategory },
  expense_claim: {
    create: buildClaim,
    update: editClaim,
    'save-line': upsertLine,
    'remove-line': omitLine,
    ...CLAIM_COMMAND_REDUCERS,
  },
  mileage_rate: { create: buildMileageRate, update: editMileageRate },
  notification: { read: markNotificationRead, 'read-all': markReadWatermark },
  opportunity: { create: buildOpportunity, update: editOpportunity },
  process: {
    create: (input, actor) => buildProcess(input, input.template, actor),
    complete: applyDecision,
    approve: applyDecision,
    reject: applyDecision,
    reassign: applyReassignment,
    cancel: applyCancellation,
  },
  product: { create: buildProduct, update: editProduct },
  resource: { create: buildResource, update: editResource },
  task: {
    create: buildTask,
    update: editTask,
    complete: (task, _input, actor) => markTaskDone(task, actor),
    reopen: markTaskOpen,
  },
  template: { create: buildTemplate, update: editTemplate },
  user: {
    'set-absence': (user, input) => ({ ...user, absence: getAbsenceOn(input, input.today) }),
    'end-absence': user => ({ ...user, absence: null }),
  },
};

/** The record as it will be once the server has applied a queued change, or undefined for none. */
export function applyChange(record, change, userId) {
  const { entity, entityId, op, action, payload, localFields, createdAt } = change;
  const input = { ...payload, ...localFields };
  const actor = { userId, now: createdAt };

  if (op === 'create') return record ?? REDUCERS[entity].create({ ...input, id: entityId }, actor);
  if (op === 'delete' || record === undefined) return undefined;
  return REDUCERS[entity][action ?? 'update'](record, input, actor);
}

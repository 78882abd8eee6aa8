import { canRead } from '../access/accessPredicate.js';
import { ProblemError } from '../http/errors.js';
import { findActivity } from '../modules/activities/repository.js';
import { findBooking } from '../modules/bookings/repository.js';
import { findClaim } from '../modules/claims/repository.js';
import { findComment } from '../modules/comments/repository.js';
import { findCompany } from '../modules/companies/repository.js';
import { findContact } from '../modules/contacts/repository.js';
import { findDocument } from '../modules/documents/repository.js';
import { findEvent } from '../modules/events/repository.js';
import { findExpenseCategory } from '../modules/expenseCategories/repository.js';
import { findMileageRate } from '../modules/mileageRates/repository.js';
import { findNotification } from '../modules/notifications/repository.js';
import { findOpportunity } from '../modules/opportunities/repository.js';
import { findOrganisation } from '../modules/organisations/repository.js';
import { findProduct } from '../modules/products/repository.js';
import { findResource } from '../modules/resources/repository.js';
import { findTask } from '../modules/tasks/repository.js';
import { findTemplate } from '../modules/templates/repository.js';
import { findUserFor } from '../modules/users/repository.js';
import { findProcess } from '../modules/workflow/repository.js';

/** Each takes `(database, id, user)`. `user` matters only where a field is hidden from some readers. */
const RECORD_FINDERS = {
  activity: findActivity,
  booking: findBooking,
  comment: findComment,
  company: findCompany,
  contact: findContact,
  document: findDocument,
  event: findEvent,
  expense_category: findExpenseCategory,
  expense_claim: findClaim,
  mileage_rate: findMileageRate,
  notification: findNotification,
  opportunity: findOpportunity,
  organisation: findOrganisation,
  process: findProcess,
  product: findProduct,
  resource: findResource,
  task: findTask,
  template: findTemplate,
  user: findUserFor,
};

export function findReadableRecord({ database, user }, entity, id) {
  if (!canRead(database, user, { entity, id })) return undefined;
  return RECORD_FINDERS[entity](database, id, user);
}

/** A record that the user may not read is indistinguishable from one that does not exist. */
export function getReadableRecord(context, entity, id) {
  const record = findReadableRecord(context, entity, id);
  if (!record) throw new ProblemError('not_found', `${entity} ${id} was not found`);
  return record;
}

/** The field error code for an optional reference to another record, or null. */
export function checkReference({ database, user }, entity, id) {
  return id && !canRead(database, user, { entity, id }) ? 'not_found' : null;
}

export function checkReferences(context, entity, ids) {
  return ids.some(id => checkReference(context, entity, id)) ? 'not_found' : null;
}

/** The field error code for an optional user who is given work, or null. */
export function checkActiveUser(context, id) {
  return id && !findReadableRecord(context, 'user', id)?.active ? 'not_found' : null;
}

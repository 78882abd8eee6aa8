import { addMilliseconds } from '@parafa/domain/periods';
import {
  DEFAULT_REPORT_PRESET,
  getPresetPeriod,
  splitIntoMonths,
  validateReportPeriod,
} from '@parafa/domain/reports';
import { canApprove, isAdmin } from '@parafa/domain/users';

import { assertPermitted, assertValid } from '../../http/errors.js';
import { getLocalBounds, getLocalDate } from '../organisations/localTime.js';
import { findOrganisation } from '../organisations/repository.js';

/**
 * Whose records a report covers, and when. An admin's covers the organisation, and needs no access
 * predicate, because admins read every record but drafts. An approver's covers their direct reports.
 *
 * @typedef {object} ReportScope
 * @property {import('@parafa/domain/reports').ReportPeriod} period
 * @property {string} currency The organisation's.
 * @property {boolean} isAdmin
 * @property {object} parameters Those of the access predicates, `@now`, and the period's `@first`
 *   and `@last` timestamps.
 */

function resolvePeriod(context, { preset = DEFAULT_REPORT_PRESET, from, to }) {
  if (!from && !to) return getPresetPeriod(preset, getLocalDate(context));
  assertValid(validateReportPeriod({ from, to }));
  return { from, to };
}

function getTimestampRange(context, period) {
  const { start, end } = getLocalBounds(context, period);
  return { first: start, last: addMilliseconds(end, -1) };
}

/** @returns {ReportScope} */
export function resolveScope(context, query) {
  const { database, orgId, user, now } = context;
  assertPermitted(canApprove(user), 'read reports without the approver or admin role');
  const period = resolvePeriod(context, query);
  return {
    period,
    currency: findOrganisation(database, orgId).currency,
    isAdmin: isAdmin(user),
    parameters: { ...user.accessParameters, now, ...getTimestampRange(context, period) },
  };
}

/** @returns {ReportScope[]} */
export function splitScopeIntoMonths(database, scope) {
  const context = { database, orgId: scope.parameters.orgId };
  return splitIntoMonths(scope.period).map(period => ({
    ...scope,
    period,
    parameters: { ...scope.parameters, ...getTimestampRange(context, period) },
  }));
}

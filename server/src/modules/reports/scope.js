import {
  DEFAULT_REPORT_PRESET,
  getPresetPeriod,
  validateReportPeriod,
} from '@parafa/domain/reports';
import { canApprove, isAdmin } from '@parafa/domain/users';

import { assertPermitted, assertValid } from '../../http/errors.js';
import { getLocalBounds, getLocalDate } from '../organisations/localTime.js';
import { findOrganisation } from '../organisations/repository.js';
import { DIRECT_REPORT_IDS_SQL } from '../team/repository.js';

/**
 * Whose records a report covers, and when.
 *
 * @typedef {object} ReportScope
 * @property {import('@parafa/domain/reports').ReportPeriod} period
 * @property {string} currency The organisation's.
 * @property {object} parameters Those of the access predicates, the dates `@from` and `@to`, the
 *   timestamps `@start` (included) and `@end` (excluded), `@now` and `@isAdmin`.
 */

/** The SQL condition that the user id in `column` is one whose records the reader's reports cover. */
export function getTeamCondition(column) {
  return `(@isAdmin OR ${column} IN ${DIRECT_REPORT_IDS_SQL})`;
}

function resolvePeriod(context, { preset = DEFAULT_REPORT_PRESET, from, to }) {
  if (!from && !to) return getPresetPeriod(preset, getLocalDate(context));
  assertValid(validateReportPeriod({ from, to }));
  return { from, to };
}

/** @returns {ReportScope} */
export function resolveScope(context, query) {
  const { database, orgId, user, now } = context;
  assertPermitted(canApprove(user), 'read reports without the approver or admin role');
  const period = resolvePeriod(context, query);
  return {
    period,
    currency: findOrganisation(database, orgId).currency,
    parameters: {
      ...user.accessParameters,
      ...period,
      ...getLocalBounds(context, period),
      now,
      isAdmin: Number(isAdmin(user)),
    },
  };
}

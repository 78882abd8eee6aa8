import { getComparableAmount } from '@parafa/domain/thresholds';

import { findReadableRecord } from '../../records/readableRecords.js';
import { findOrganisation } from '../organisations/repository.js';

/** A process locks its target's amount, so the amount at the start holds for every step. */
export function findComparableAmount(context, { targetType, targetId }) {
  const target = targetId && findReadableRecord(context, targetType, targetId);
  const { currency } = findOrganisation(context.database, context.orgId);
  return getComparableAmount(targetType, target, currency);
}

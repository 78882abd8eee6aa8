import {
  buildOpportunity,
  canChangeOpportunity,
  editOpportunity,
  hasChangedTerms,
  isInWorkflow,
  isStageFinal,
  OPPORTUNITY_FIELDS,
  validateOpportunity,
} from '@parafa/domain/opportunities';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';

import { deleteOpportunityRow, saveOpportunity } from './repository.js';
import { assertPermitted, assertValid, ProblemError } from '../../http/errors.js';
import { isRecordUsed } from '../../records/isRecordUsed.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import { checkReference, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { findOrganisation } from '../organisations/repository.js';

const AUDITED_FIELDS = [...OPPORTUNITY_FIELDS, 'ownerId', 'approvalStatus'];

/** Saves `opportunity` and logs the fields in which it differs from `previous`, if there are any. */
export function commitOpportunity(context, { action, previous, opportunity }) {
  const fields = getChangedFields(previous, opportunity, AUDITED_FIELDS);
  if (!hasFields(fields)) return;
  saveOpportunity(context.database, { ...opportunity, orgId: context.orgId });
  logWrite(context, { entity: 'opportunity', id: opportunity.id, action, fields });
}

export function getChangeableOpportunity(context, id, baseUpdatedAt) {
  const opportunity = getReadableRecord(context, 'opportunity', id);
  const owner = getReadableRecord(context, 'user', opportunity.ownerId);
  assertPermitted(
    canChangeOpportunity(context.user, opportunity, owner),
    `change opportunity ${id}`,
  );
  assertNoConflict(context, 'opportunity', id, baseUpdatedAt);
  return opportunity;
}

export function assertNotInWorkflow(opportunity) {
  if (isInWorkflow(opportunity)) {
    throw new ProblemError(
      'opportunity_in_workflow',
      `opportunity ${opportunity.id} has a running process`,
    );
  }
}

function assertStageNotFinal({ user }, opportunity) {
  const { id, stage } = opportunity;
  assertPermitted(
    !isStageFinal(user, opportunity),
    `reopen or delete opportunity ${id} with stage=${stage}`,
  );
}

function assertValidOpportunity(context, opportunity) {
  assertValid([
    ...validateOpportunity(opportunity),
    ...collectErrors({ companyId: checkReference(context, 'company', opportunity.companyId) }),
  ]);
}

export function createOpportunity(context, input) {
  assertIdUnused(context, 'opportunity', input.id);
  const currency = input.currency ?? findOrganisation(context.database, context.orgId).currency;
  const opportunity = buildOpportunity({ ...input, currency }, context);
  assertValidOpportunity(context, opportunity);
  commitOpportunity(context, { action: 'create', previous: {}, opportunity });
}

export function updateOpportunity(context, id, input) {
  const previous = getChangeableOpportunity(context, id, input.baseUpdatedAt);
  const opportunity = editOpportunity(previous, input, context);
  if (opportunity.stage !== previous.stage) assertStageNotFinal(context, previous);
  if (hasChangedTerms(previous, opportunity)) assertNotInWorkflow(previous);
  assertValidOpportunity(context, opportunity);
  commitOpportunity(context, { action: 'update', previous, opportunity });
}

export function deleteOpportunity(context, id, { baseUpdatedAt }) {
  assertStageNotFinal(context, getChangeableOpportunity(context, id, baseUpdatedAt));
  if (isRecordUsed(context.database, 'opportunity', id)) {
    throw new ProblemError('opportunity_in_use', `other records refer to opportunity ${id}`);
  }
  logDeletion(context, { entity: 'opportunity', id });
  deleteOpportunityRow(context.database, id);
}

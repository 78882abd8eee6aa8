import { applyOutcome, suspendApproval } from '@parafa/domain/opportunities';

import { findOpportunity } from '../../opportunities/repository.js';
import {
  assertNotInWorkflow,
  commitOpportunity,
  getChangeableOpportunity,
} from '../../opportunities/service.js';

/** @type {import('./index.js').WorkflowTarget} */
export const opportunityTarget = {
  lockTarget(context, id) {
    const previous = getChangeableOpportunity(context, id);
    assertNotInWorkflow(previous);
    const opportunity = suspendApproval(previous);
    commitOpportunity(context, { action: 'start-workflow', previous, opportunity });
    return { title: opportunity.title, requesterId: context.userId };
  },

  releaseTarget(context, id, { outcome }) {
    const previous = findOpportunity(context.database, id);
    const opportunity = applyOutcome(previous, outcome);
    commitOpportunity(context, { action: 'finish-workflow', previous, opportunity });
  },
};

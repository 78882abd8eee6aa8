import { Router } from 'express';

import { getPipelineReport, listPipelineOpportunities } from './pipeline.js';
import { resolveScope } from './scope.js';
import { getSpendingReport, listSpendingLines } from './spending.js';
import { getWorkflowReport, listWorkflowSteps } from './workflow.js';

function handleReport(readReport) {
  return ({ context, query }, response) => {
    const scope = resolveScope(context, query);
    response.json({ period: scope.period, ...readReport(context.database, scope, query) });
  };
}

export const reportRoutes = Router();

reportRoutes.get('/reports/spending', handleReport(getSpendingReport));
reportRoutes.get('/reports/spending/lines', handleReport(listSpendingLines));
reportRoutes.get('/reports/pipeline', handleReport(getPipelineReport));
reportRoutes.get('/reports/pipeline/opportunities', handleReport(listPipelineOpportunities));
reportRoutes.get('/reports/workflow', handleReport(getWorkflowReport));
reportRoutes.get('/reports/workflow/steps', handleReport(listWorkflowSteps));

import { Router } from 'express';

import {
  getPipelineReport,
  listPipelineOpportunities,
  summarizePipelineOpportunities,
} from './pipeline.js';
import { resolveScope } from './scope.js';
import { getSpendingReport, listSpendingLines, summarizeSpendingLines } from './spending.js';
import { getWorkflowReport, listWorkflowSteps, summarizeWorkflowSteps } from './workflow.js';

function handleReport(readReport) {
  return async ({ context, query }, response) => {
    const scope = resolveScope(context, query);
    response.json({ period: scope.period, ...(await readReport(context.database, scope, query)) });
  };
}

export const reportRoutes = Router();

reportRoutes.get('/reports/spending', handleReport(getSpendingReport));
reportRoutes.get('/reports/spending/lines', handleReport(listSpendingLines));
reportRoutes.get('/reports/spending/lines/summary', handleReport(summarizeSpendingLines));
reportRoutes.get('/reports/pipeline', handleReport(getPipelineReport));
reportRoutes.get('/reports/pipeline/opportunities', handleReport(listPipelineOpportunities));
reportRoutes.get(
  '/reports/pipeline/opportunities/summary',
  handleReport(summarizePipelineOpportunities),
);
reportRoutes.get('/reports/workflow', handleReport(getWorkflowReport));
reportRoutes.get('/reports/workflow/steps', handleReport(listWorkflowSteps));
reportRoutes.get('/reports/workflow/steps/summary', handleReport(summarizeWorkflowSteps));

import { PipelineReport } from './components/PipelineReport';
import { PipelineOpportunityRow, SpendingLineRow, WorkflowStepRow } from './components/SourceRows';
import { SpendingReport } from './components/SpendingReport';
import { WorkflowReport } from './components/WorkflowReport';
import { CLAIM_APPEARANCE } from '../../entities/claims/claimAppearance';
import { OPPORTUNITY_APPEARANCE } from '../../entities/opportunities/opportunityAppearance';

/**
 * By the key of its texts, `reports.<key>`. `Report` takes the `report` at `path`, and calls
 * `onOpenRows(title, params)` to list what `rowsPath` returns for `params`, each as a `Row`.
 */
export const REPORT_KINDS = {
  spending: {
    path: '/reports/spending',
    rowsPath: '/reports/spending/lines',
    appearance: CLAIM_APPEARANCE,
    isEmpty: report => report.count === 0,
    Report: SpendingReport,
    Row: SpendingLineRow,
  },
  pipeline: {
    path: '/reports/pipeline',
    rowsPath: '/reports/pipeline/opportunities',
    appearance: OPPORTUNITY_APPEARANCE,
    isEmpty: report => report.currencies.length === 0,
    Report: PipelineReport,
    Row: PipelineOpportunityRow,
  },
  workflow: {
    path: '/reports/workflow',
    rowsPath: '/reports/workflow/steps',
    appearance: { icon: 'git-branch-outline', tone: 'info' },
    isEmpty: report => report.templates.length === 0,
    Report: WorkflowReport,
    Row: WorkflowStepRow,
  },
};

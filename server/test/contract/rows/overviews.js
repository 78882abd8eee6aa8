import { allowOnly, EVERYONE } from '../support/actors.js';
import { listReaders } from '../support/createRecords.js';

const APPROVERS_ONLY = allowOnly(['approver', 'otherApprover', 'admin']);

const HISTORY_ENTITIES = {
  company: 'company',
  opportunity: 'opportunity',
  draft: 'document',
  contract: 'document',
  draftClaim: 'expense_claim',
  approvedClaim: 'expense_claim',
};

/** The operations that read across modules. */
export const OVERVIEW_ROWS = [
  {
    operationId: 'readSyncPage',
    lists: 'approvedClaim',
    query: () => ({ limit: 200 }),
    statuses: { 200: EVERYONE },
  },
  {
    operationId: 'searchRecords',
    lists: 'invoice',
    query: () => ({ q: 'confidential', limit: 20 }),
    statuses: { 200: EVERYONE },
  },
  ...Object.entries(HISTORY_ENTITIES).map(([record, entity]) => ({
    operationId: 'listHistory',
    record,
    params: records => ({ entity, id: records[record].id }),
    statuses: { 200: listReaders(record) },
  })),

  { operationId: 'listTeamDocuments', statuses: APPROVERS_ONLY },
  { operationId: 'listTeamProcesses', statuses: APPROVERS_ONLY },
  { operationId: 'listTeamTasks', statuses: APPROVERS_ONLY },

  { operationId: 'getPipelineReport', statuses: APPROVERS_ONLY },
  {
    operationId: 'listPipelineOpportunities',
    query: () => ({ currency: 'PLN' }),
    statuses: APPROVERS_ONLY,
  },
  {
    operationId: 'summarizePipelineOpportunities',
    query: () => ({ currency: 'PLN' }),
    statuses: APPROVERS_ONLY,
  },
  { operationId: 'getSpendingReport', statuses: APPROVERS_ONLY },
  {
    operationId: 'listSpendingLines',
    lists: 'approvedClaim',
    query: ({ category }) => ({ categoryId: category.id }),
    statuses: APPROVERS_ONLY,
  },
  {
    operationId: 'summarizeSpendingLines',
    query: ({ category }) => ({ categoryId: category.id }),
    statuses: APPROVERS_ONLY,
  },
  { operationId: 'getWorkflowReport', statuses: APPROVERS_ONLY },
  {
    operationId: 'listWorkflowSteps',
    query: ({ template }) => ({ state: 'finished', templateId: template.id }),
    statuses: APPROVERS_ONLY,
  },
  {
    operationId: 'summarizeWorkflowSteps',
    query: ({ template }) => ({ state: 'finished', templateId: template.id }),
    statuses: APPROVERS_ONLY,
  },
];

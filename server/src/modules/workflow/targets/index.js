import { claimTarget } from './claimTarget.js';
import { documentTarget } from './documentTarget.js';
import { opportunityTarget } from './opportunityTarget.js';

/**
 * How a process changes one kind of target.
 *
 * @typedef {object} WorkflowTarget
 * @property {(context, id: string) => { title: string, requesterId: string, documentType?: string }} lockTarget
 *   Checks that the user may start a process on the record, and marks it as being in one.
 * @property {(context, id: string, result: { outcome: 'approved' | 'rejected' | null, process: object }) => void} releaseTarget
 */

/** @type {Record<string, WorkflowTarget>} */
export const WORKFLOW_TARGETS = {
  document: documentTarget,
  expense_claim: claimTarget,
  opportunity: opportunityTarget,
};

import { ClaimPreview } from './ClaimPreview';
import { DocumentPreview } from './DocumentPreview';
import { OpportunityPreview } from './OpportunityPreview';
import { CLAIM_APPEARANCE } from '../../claims/claimAppearance';
import { DOCUMENT_TYPE_APPEARANCE } from '../../documents/documentAppearance';
import { OPPORTUNITY_APPEARANCE } from '../../opportunities/opportunityAppearance';

/**
 * How the workflow shows the record that a process runs on.
 *
 * @typedef {object} TargetKind
 * @property {(target: object) => TargetSummary} summarize
 * @property {import('react').ComponentType<{ target: object }>} Preview Links to the record.
 */

/**
 * @typedef {object} TargetSummary
 * @property {{ icon: string, tone: string }} appearance
 * @property {string | null} reference
 * @property {string | null} amount
 * @property {string | null} currency
 */

function summarizeClaim({ totalGross, currency }) {
  return { appearance: CLAIM_APPEARANCE, reference: null, amount: totalGross, currency };
}

function summarizeDocument({ type, registerNo, amountGross, currency }) {
  const appearance = DOCUMENT_TYPE_APPEARANCE[type];
  return { appearance, reference: registerNo, amount: amountGross, currency };
}

function summarizeOpportunity({ companyName, value, currency }) {
  return { appearance: OPPORTUNITY_APPEARANCE, reference: companyName, amount: value, currency };
}

/** @type {Record<string, TargetKind>} By `targetType`, which is also the target's entity. */
export const TARGET_KINDS = {
  document: { summarize: summarizeDocument, Preview: DocumentPreview },
  expense_claim: { summarize: summarizeClaim, Preview: ClaimPreview },
  opportunity: { summarize: summarizeOpportunity, Preview: OpportunityPreview },
};

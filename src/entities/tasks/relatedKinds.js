import { CLAIM_APPEARANCE } from '../claims/claimAppearance';
import { CLAIM_LIST } from '../claims/claimList';
import { COMPANY_LIST } from '../companies/companyList';
import { CONTACT_LIST } from '../contacts/contactList';
import { describeRegisterNumber } from '../documents/describeRegisterNumber';
import { DOCUMENT_LIST } from '../documents/documentList';
import { OPPORTUNITY_APPEARANCE } from '../opportunities/opportunityAppearance';
import { OPPORTUNITY_LIST } from '../opportunities/opportunityList';

/**
 * A kind of record that a task can relate to. Its name is `tasks.relatedType.<relatedType>`.
 *
 * @typedef {object} RelatedKind
 * @property {import('../records/useRecordList').ListDefinition} list
 * @property {{ icon: string, tone: string }} appearance
 * @property {(record: object) => string} getTitle
 * @property {(record: object, t: Function) => string | null} getSubtitle
 * @property {(record: object) => boolean} [isSelectable] Without it, every record can be picked.
 */

/** @type {Record<string, RelatedKind>} By `relatedType`, which is also the record's entity. */
export const RELATED_KINDS = {
  document: {
    list: DOCUMENT_LIST,
    appearance: { icon: 'document-text-outline', tone: 'warning' },
    getTitle: document => document.title,
    getSubtitle: (document, t) => describeRegisterNumber(t, document),
  },
  company: {
    list: COMPANY_LIST,
    appearance: { icon: 'business-outline', tone: 'info' },
    getTitle: company => company.name,
    getSubtitle: company => company.address,
    isSelectable: company => company.active,
  },
  contact: {
    list: CONTACT_LIST,
    appearance: { icon: 'person-outline', tone: 'info' },
    getTitle: contact => contact.name,
    getSubtitle: contact => contact.companyName,
  },
  opportunity: {
    list: OPPORTUNITY_LIST,
    appearance: OPPORTUNITY_APPEARANCE,
    getTitle: opportunity => opportunity.title,
    getSubtitle: opportunity => opportunity.companyName,
  },
  expense_claim: {
    list: CLAIM_LIST,
    appearance: CLAIM_APPEARANCE,
    getTitle: claim => claim.title,
    getSubtitle: (claim, t) => t(`expenses.status.${claim.status}`),
  },
};

import { CLAIM_LIST } from '../../entities/claims/claimList';
import { ClaimRow } from '../../entities/claims/ClaimRow';
import { COMPANY_LIST } from '../../entities/companies/companyList';
import { CompanyRow } from '../../entities/companies/CompanyRow';
import { CONTACT_LIST } from '../../entities/contacts/contactList';
import { ContactRow } from '../../entities/contacts/ContactRow';
import { DOCUMENT_LIST } from '../../entities/documents/documentList';
import { DocumentRow } from '../../entities/documents/DocumentRow';
import { OPPORTUNITY_LIST } from '../../entities/opportunities/opportunityList';
import { OpportunityRow } from '../../entities/opportunities/OpportunityRow';
import { PRODUCT_LIST } from '../../entities/products/productList';
import { ProductRow } from '../../entities/products/ProductRow';
import { TASK_LIST } from '../../entities/tasks/taskListDefinition';
import { TaskRow } from '../../entities/tasks/TaskRow';

/** By entity, in the order of the result groups. */
export const SEARCH_KINDS = {
  document: {
    list: DOCUMENT_LIST,
    appearance: { icon: 'document-text-outline', tone: 'accent' },
    renderRow: record => <DocumentRow document={record} />,
  },
  company: {
    list: COMPANY_LIST,
    appearance: { icon: 'business-outline', tone: 'info' },
    renderRow: record => <CompanyRow company={record} />,
  },
  contact: {
    list: CONTACT_LIST,
    appearance: { icon: 'person-outline', tone: 'success' },
    renderRow: record => <ContactRow contact={record} />,
  },
  opportunity: {
    list: OPPORTUNITY_LIST,
    appearance: { icon: 'trending-up-outline', tone: 'warning' },
    renderRow: record => <OpportunityRow opportunity={record} isStageShown />,
  },
  task: {
    list: TASK_LIST,
    appearance: { icon: 'checkbox-outline', tone: 'info' },
    renderRow: (record, now) => <TaskRow task={record} now={now} />,
  },
  expense_claim: {
    list: CLAIM_LIST,
    appearance: { icon: 'receipt-outline', tone: 'success' },
    renderRow: record => <ClaimRow claim={record} />,
  },
  product: {
    list: PRODUCT_LIST,
    appearance: { icon: 'cube-outline', tone: 'warning' },
    renderRow: record => <ProductRow product={record} />,
  },
};

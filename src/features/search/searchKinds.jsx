import { ClaimRow } from '../../entities/claims/ClaimRow';
import { CompanyRow } from '../../entities/companies/CompanyRow';
import { ContactRow } from '../../entities/contacts/ContactRow';
import { DocumentRow } from '../../entities/documents/DocumentRow';
import { OpportunityRow } from '../../entities/opportunities/OpportunityRow';
import { ProductRow } from '../../entities/products/ProductRow';
import { TaskRow } from '../../entities/tasks/TaskRow';

/** How each entity of `SEARCH_LISTS` is shown. */
export const SEARCH_KINDS = {
  document: {
    appearance: { icon: 'document-text-outline', tone: 'accent' },
    renderRow: record => <DocumentRow document={record} />,
  },
  company: {
    appearance: { icon: 'business-outline', tone: 'info' },
    renderRow: record => <CompanyRow company={record} />,
  },
  contact: {
    appearance: { icon: 'person-outline', tone: 'success' },
    renderRow: record => <ContactRow contact={record} />,
  },
  opportunity: {
    appearance: { icon: 'trending-up-outline', tone: 'warning' },
    renderRow: record => <OpportunityRow opportunity={record} isStageShown />,
  },
  task: {
    appearance: { icon: 'checkbox-outline', tone: 'info' },
    renderRow: (record, now) => <TaskRow task={record} now={now} />,
  },
  expense_claim: {
    appearance: { icon: 'receipt-outline', tone: 'success' },
    renderRow: record => <ClaimRow claim={record} />,
  },
  product: {
    appearance: { icon: 'cube-outline', tone: 'warning' },
    renderRow: record => <ProductRow product={record} />,
  },
};

import { CLAIM_APPEARANCE } from '../../entities/claims/claimAppearance';
import { ClaimRow } from '../../entities/claims/ClaimRow';
import { CompanyRow } from '../../entities/companies/CompanyRow';
import { ContactRow } from '../../entities/contacts/ContactRow';
import { DocumentRow } from '../../entities/documents/DocumentRow';
import { OPPORTUNITY_APPEARANCE } from '../../entities/opportunities/opportunityAppearance';
import { OpportunityRow } from '../../entities/opportunities/OpportunityRow';
import { PRODUCT_KIND_APPEARANCE } from '../../entities/products/productAppearance';
import { ProductRow } from '../../entities/products/ProductRow';
import { TaskRow } from '../../entities/tasks/TaskRow';

/** How each entity of `SEARCH_LISTS` is shown. */
export const SEARCH_KINDS = {
  document: {
    appearance: { icon: 'document-text-outline', tone: 'warning' },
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
    appearance: OPPORTUNITY_APPEARANCE,
    renderRow: record => <OpportunityRow opportunity={record} isStageShown />,
  },
  task: {
    appearance: { icon: 'checkbox-outline', tone: 'info' },
    renderRow: (record, now) => <TaskRow task={record} now={now} />,
  },
  expense_claim: {
    appearance: CLAIM_APPEARANCE,
    renderRow: record => <ClaimRow claim={record} />,
  },
  product: {
    appearance: PRODUCT_KIND_APPEARANCE.product,
    renderRow: record => <ProductRow product={record} />,
  },
};

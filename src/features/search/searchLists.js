import { CLAIM_LIST } from '../../entities/claims/claimList';
import { COMPANY_LIST } from '../../entities/companies/companyList';
import { CONTACT_LIST } from '../../entities/contacts/contactList';
import { DOCUMENT_LIST } from '../../entities/documents/documentList';
import { OPPORTUNITY_LIST } from '../../entities/opportunities/opportunityList';
import { PRODUCT_LIST } from '../../entities/products/productList';
import { TASK_LIST } from '../../entities/tasks/taskListDefinition';

/** By entity, in the order of the result groups. */
export const SEARCH_LISTS = {
  document: DOCUMENT_LIST,
  company: COMPANY_LIST,
  contact: CONTACT_LIST,
  opportunity: OPPORTUNITY_LIST,
  task: TASK_LIST,
  expense_claim: CLAIM_LIST,
  product: PRODUCT_LIST,
};

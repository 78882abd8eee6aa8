import { useLinkedRecords } from './useLinkedRecords';
import { CONTACT_LIST } from '../../../entities/contacts/contactList';
import { DOCUMENT_LIST } from '../../../entities/documents/documentList';
import { OPPORTUNITY_LIST } from '../../../entities/opportunities/opportunityList';
import { ACTIVITY_LIST } from '../activityList';

export function useCompanyRecords(companyId) {
  return {
    activities: useLinkedRecords(ACTIVITY_LIST, 'companyId', companyId),
    contacts: useLinkedRecords(CONTACT_LIST, 'companyId', companyId),
    documents: useLinkedRecords(DOCUMENT_LIST, 'counterpartyId', companyId),
    opportunities: useLinkedRecords(OPPORTUNITY_LIST, 'companyId', companyId),
  };
}

const hotel = { route: 'CompanyDetail', record: ['company', 'hotel'] };
const showOpportunities = { tap: 'crm.segment.opportunities' };

export const shots = {
  companies: { route: 'Crm' },
  contacts: { route: 'Crm', steps: [{ tap: 'crm.segment.contacts' }] },
  opportunities: { route: 'Crm', steps: [showOpportunities] },
  empty: { route: 'Crm', user: 'admin', isEmpty: true },
  'opportunities-empty': { route: 'Crm', user: 'admin', isEmpty: true, steps: [showOpportunities] },
  company: hotel,
  'company-form': { ...hotel, route: 'CompanyForm' },
  contact: { route: 'ContactDetail', record: ['contact', 'hotelManager'] },
  'contact-form-errors': { route: 'ContactForm', steps: [{ tap: 'common.save' }] },
  'company-picker': { route: 'ContactForm', steps: [{ tap: 'crm.field.company' }] },
  opportunity: { route: 'OpportunityDetail', record: ['opportunity', 'hotelRooms'] },
  'opportunity-read-only': {
    route: 'OpportunityDetail',
    record: ['opportunity', 'lawOffice'],
    user: 'employee',
  },
  'opportunity-form': { route: 'OpportunityForm', record: ['opportunity', 'hotelRooms'] },
  'activity-form': { route: 'ActivityForm' },
};

const hotel = { route: 'CompanyDetail', record: ['company', 'hotel'] };
const LONG_NAME =
  'Przedsiębiorstwo Produkcyjno-Handlowo-Usługowe Drewnopol Wielkopolska sp. z o.o. sp.k.';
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
  'no-match': {
    route: 'Crm',
    steps: [{ tap: 'crm.openSearch' }, { fill: 'common.search', text: 'zzz' }],
  },
  'archived-empty': { route: 'Crm', steps: [{ tap: 'crm.company.archived' }] },
  'company-opportunities': { ...hotel, steps: [showOpportunities, { isScrolledToEnd: true }] },
  'company-gone': { route: 'CompanyDetail', record: ['company', 'unknown'] },
  'company-pending': {
    ...hotel,
    network: 'offline',
    steps: [
      { tap: 'common.edit' },
      { fill: 'companies.fields.name', text: LONG_NAME },
      { tap: 'common.save' },
    ],
  },
  'company-form-hint': {
    route: 'CompanyForm',
    steps: [{ fill: 'companies.fields.taxId', text: '5260250275' }, { tap: 'common.save' }],
  },
  'new-company': {
    route: 'ContactForm',
    steps: [{ tap: 'crm.field.company' }, { tap: 'companies.add' }],
  },
  'opportunity-won': { route: 'OpportunityDetail', record: ['opportunity', 'hotelLobby'] },
};

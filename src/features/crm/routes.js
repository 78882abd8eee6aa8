import { ActivityFormScreen } from './screens/ActivityFormScreen';
import { CompanyDetailScreen } from './screens/CompanyDetailScreen';
import { CompanyFormScreen } from './screens/CompanyFormScreen';
import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactFormScreen } from './screens/ContactFormScreen';
import { OpportunityDetailScreen } from './screens/OpportunityDetailScreen';
import { OpportunityFormScreen } from './screens/OpportunityFormScreen';

export const crmRoutes = {
  ActivityForm: { component: ActivityFormScreen },
  CompanyDetail: { component: CompanyDetailScreen, path: 'companies/:id' },
  CompanyForm: { component: CompanyFormScreen },
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:id' },
  ContactForm: { component: ContactFormScreen },
  OpportunityDetail: { component: OpportunityDetailScreen, path: 'opportunities/:id' },
  OpportunityForm: { component: OpportunityFormScreen },
};

import { isAdmin } from '@parafa/domain/users';

import { AdminScreen } from './screens/AdminScreen';
import { OrganisationFormScreen } from './screens/OrganisationFormScreen';

export const adminRoutes = {
  Admin: { component: AdminScreen, path: 'admin', isAllowed: isAdmin },
  OrganisationForm: { component: OrganisationFormScreen, isAllowed: isAdmin },
};

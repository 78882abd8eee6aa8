import { isAdmin } from '@parafa/domain/users';

import { AdminResourcesScreen } from './screens/AdminResourcesScreen';
import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingFormScreen } from './screens/BookingFormScreen';
import { ResourceDetailScreen } from './screens/ResourceDetailScreen';
import { ResourceFormScreen } from './screens/ResourceFormScreen';
import { ResourcesScreen } from './screens/ResourcesScreen';

export const resourceRoutes = {
  AdminResources: { component: AdminResourcesScreen, isAllowed: isAdmin },
  BookingDetail: { component: BookingDetailScreen, path: 'bookings/:id' },
  BookingForm: { component: BookingFormScreen },
  ResourceDetail: { component: ResourceDetailScreen, path: 'resources/:id' },
  ResourceForm: { component: ResourceFormScreen, isAllowed: isAdmin },
  Resources: { component: ResourcesScreen, path: 'resources' },
};

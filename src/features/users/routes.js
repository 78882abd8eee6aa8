import { isAdmin } from '@parafa/domain/users';

import { UserDetailScreen } from './screens/UserDetailScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UsersScreen } from './screens/UsersScreen';

export const userRoutes = {
  Users: { component: UsersScreen, path: 'admin/users', isAllowed: isAdmin },
  UserDetail: { component: UserDetailScreen, path: 'admin/users/:id', isAllowed: isAdmin },
  UserForm: { component: UserFormScreen, isAllowed: isAdmin },
};

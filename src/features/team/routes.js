import { canApprove } from '@parafa/domain/users';

import { TeamActivityScreen } from './screens/TeamActivityScreen';
import { TeamMemberScreen } from './screens/TeamMemberScreen';

export const teamRoutes = {
  TeamActivity: { component: TeamActivityScreen, path: 'team', isAllowed: canApprove },
  TeamMember: { component: TeamMemberScreen, path: 'team/:id', isAllowed: canApprove },
};

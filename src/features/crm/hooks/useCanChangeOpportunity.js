import { canChangeOpportunity } from '@parafa/domain/opportunities';

import { useCachedRecord } from '../../../entities/records/useRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';

export function useCanChangeOpportunity(opportunity) {
  const owner = useCachedRecord('user', opportunity.ownerId);
  return canChangeOpportunity(useCurrentUser(), opportunity, owner);
}

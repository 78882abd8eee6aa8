import { getUserSearchValues } from '@parafa/domain/users';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';

export const USER_LIST = {
  entity: 'user',
  compare: createNameComparator(user => user.displayName),
  getSearchKey: createSearchKeyGetter(getUserSearchValues),
};

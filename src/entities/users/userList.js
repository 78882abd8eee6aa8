import { getUserSearchValues } from '@parafa/domain/users';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';
import { useRecordList } from '../records/useRecordList';

export const USER_LIST = {
  entity: 'user',
  compare: createNameComparator(user => user.displayName),
  getSearchKey: createSearchKeyGetter(getUserSearchValues),
};

/** Every user is in the cache, so this sends no request. */
export function useUserList(options) {
  return useRecordList(USER_LIST, { ...options, params: null });
}

import { useSelector } from 'react-redux';

import { selectRecord } from '../../sync/overlay';

export function selectCurrentUser(state) {
  return selectRecord(state, 'user', state.userId);
}

/** The navigator renders only once the cache holds the user. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}

import { useSelector } from 'react-redux';

import { selectRecord, selectRecords } from '../../sync/overlay';

export function selectCurrentUser(state) {
  return selectRecord(state, 'user', state.userId);
}

export function selectOrganisation(state) {
  return selectRecords(state, 'organisation')[0];
}

/** The navigator renders only once the cache holds the user and the organisation. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}

export function useOrganisation() {
  return useSelector(selectOrganisation);
}

import { useSelector } from 'react-redux';

import { selectRecords } from '../../sync/overlay';

export function selectOrganisation(state) {
  return selectRecords(state, 'organisation')[0];
}

/** The navigator renders only once the cache holds the organisation. */
export function useOrganisation() {
  return useSelector(selectOrganisation);
}

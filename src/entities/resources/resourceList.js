import { getResourceSearchValues } from '@parafa/domain/resources';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';
import { useRecordList } from '../records/useRecordList';

const RESOURCE_LIST = {
  entity: 'resource',
  compare: createNameComparator(resource => resource.name),
  getSearchKey: createSearchKeyGetter(getResourceSearchValues),
};

export function isActiveResource(resource) {
  return resource.active;
}

/** Every resource is in the cache, so this sends no request. */
export function useResourceList(options) {
  return useRecordList(RESOURCE_LIST, { ...options, params: null });
}

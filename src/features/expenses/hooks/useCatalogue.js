import { useRecordList } from '../../../entities/records/useRecordList';
import { CATEGORY_LIST, RATE_LIST } from '../catalogueLists';

/** Every device holds all categories and rates, so these lists send no request. */
const CACHE_ONLY = { params: null };

export function useCategoryList() {
  return useRecordList(CATEGORY_LIST, CACHE_ONLY);
}

export function useRateList() {
  return useRecordList(RATE_LIST, CACHE_ONLY);
}

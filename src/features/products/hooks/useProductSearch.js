import { getProductSearchValues } from '@parafa/domain/products';
import { useCallback, useState } from 'react';

import { createNameComparator, createSearchKeyGetter } from '../../../entities/records/recordKeys';
import { useRecordList } from '../../../entities/records/useRecordList';

const PRODUCT_LIST = {
  entity: 'product',
  compare: createNameComparator(product => product.name),
  getSearchKey: createSearchKeyGetter(getProductSearchValues),
};

/** The field values that each view matches, on the phone and as query parameters. */
export const PRODUCT_VIEWS = {
  all: { active: true },
  product: { active: true, kind: 'product' },
  service: { active: true, kind: 'service' },
  archived: { active: false },
};

export function useProductSearch() {
  const [query, setQuery] = useState('');
  const [view, setView] = useState('all');
  const params = PRODUCT_VIEWS[view];
  const filter = useCallback(
    product => Object.entries(params).every(([name, value]) => product[name] === value),
    [params],
  );
  const list = useRecordList(PRODUCT_LIST, { query, filter, params });

  function clearFilters() {
    setQuery('');
    setView('all');
  }

  const isFiltered = query.trim() !== '' || view !== 'all';
  return {
    list,
    query,
    setQuery,
    view,
    setView,
    clearFilters: isFiltered ? clearFilters : undefined,
  };
}

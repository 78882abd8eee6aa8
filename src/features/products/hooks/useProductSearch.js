import { useCallback, useState } from 'react';

import { PRODUCT_LIST } from '../../../entities/products/productList';
import { useRecordList } from '../../../entities/records/useRecordList';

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

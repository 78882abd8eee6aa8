import { getSnapshotLimit } from '@parafa/domain/limits';

import { selectRecords } from '../../sync/overlay';

/** Null when the cache may hold only part of the catalogue, so that its count would be wrong. */
export function selectProductsSubtitle(state, t) {
  const products = selectRecords(state, 'product');
  if (!state.cache.isComplete || products.length >= getSnapshotLimit('product')) return null;
  const count = products.filter(product => product.active).length;
  return count > 0 ? t('products.count', { count }) : null;
}

import { getProductSearchValues } from '@parafa/domain/products';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';

export const PRODUCT_LIST = {
  entity: 'product',
  compare: createNameComparator(product => product.name),
  getSearchKey: createSearchKeyGetter(getProductSearchValues),
};

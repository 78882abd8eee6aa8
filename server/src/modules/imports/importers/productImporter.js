import { buildProduct, toCodeKey, validateProduct } from '@parafa/domain/products';

import { getUniqueKeys } from './duplicateKeys.js';
import { findProductIdByCode } from '../../products/repository.js';
import { createProduct } from '../../products/service.js';

/** @type {import('./index.js').Importer} */
export const productImporter = {
  prepareRecord(context, input) {
    const product = buildProduct({ code: '', name: '', unit: '', ...input }, context);
    return { record: product, errors: validateProduct(product) };
  },

  getDuplicateKeys: ({ code }) => getUniqueKeys(toCodeKey(code)),

  isStored: ({ database, orgId }, { code }) =>
    Boolean(findProductIdByCode(database, { orgId, code })),

  createRecord: createProduct,
};

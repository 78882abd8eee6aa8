import {
  buildProduct,
  editProduct,
  PRODUCT_FIELDS,
  validateProduct,
} from '@parafa/domain/products';
import { getChangedFields, hasFields } from '@parafa/domain/records';

import { deleteProductRow, findProductIdByCode, saveProduct } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function commitProduct(context, { action, previous, product }) {
  const { database, orgId } = context;
  const codeOwnerId = findProductIdByCode(database, { orgId, code: product.code });
  assertValid(validateProduct(product, codeOwnerId));

  const fields = getChangedFields(previous, product, PRODUCT_FIELDS);
  if (!hasFields(fields)) return;
  saveProduct(database, { ...product, orgId });
  logWrite(context, { entity: 'product', id: product.id, action, fields });
}

export function createProduct(context, input) {
  assertIdUnused(context, 'product', input.id);
  commitProduct(context, { action: 'create', previous: {}, product: buildProduct(input, context) });
}

export function updateProduct(context, id, input) {
  const previous = getReadableRecord(context, 'product', id);
  assertNoConflict(context, 'product', id, input.baseUpdatedAt);
  commitProduct(context, { action: 'update', previous, product: editProduct(previous, input) });
}

export function deleteProduct(context, id, { baseUpdatedAt }) {
  getReadableRecord(context, 'product', id);
  assertNoConflict(context, 'product', id, baseUpdatedAt);
  logDeletion(context, { entity: 'product', id });
  deleteProductRow(context.database, id);
}

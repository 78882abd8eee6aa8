import { toMinorUnits } from '@parafa/domain/money';
import { getGrossPrice, getProductSearchValues, toCodeKey } from '@parafa/domain/products';
import { createSortKey } from '@parafa/domain/search';

import { toAmountSql, toBooleanSql } from '../../db/jsonColumns.js';
import { listAlphabetically, listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const PRODUCT_JSON = `json_object(
  'id', id, 'orgId', org_id, 'code', code, 'name', name, 'kind', kind, 'unit', unit,
  'netPrice', ${toAmountSql('net_price')}, 'vatRate', ${toAmountSql('vat_rate')},
  'grossPrice', gross_price, 'active', ${toBooleanSql('active')},
  'createdAt', created_at, 'updatedAt', updated_at)`;

const PRODUCT_LIST = {
  entity: 'product',
  recordSql: PRODUCT_JSON,
  filters: {
    active: { sql: 'products.active = @active' },
    kind: { sql: 'products.kind = @kind' },
  },
};

export function findProduct(database, id) {
  return database.getJson(`SELECT ${PRODUCT_JSON} FROM products WHERE id = @id`, { id });
}

export function findProductIdByCode(database, { orgId, code }) {
  return database.getValue(
    'SELECT id FROM products WHERE org_id = @orgId AND code_key = @codeKey',
    {
      orgId,
      codeKey: toCodeKey(code),
    },
  );
}

export function listProducts(database, user, query) {
  return listAlphabetically(database, user, PRODUCT_LIST, query);
}

export function listRecentProducts(database, user, query) {
  return listNewestFirst(database, user, PRODUCT_LIST, query);
}

export function saveProduct(database, product) {
  database.execute(
    `INSERT INTO products (id, org_id, code, code_key, name, sort_key, kind, unit, net_price, vat_rate,
       gross_price, active, created_at)
     VALUES (@id, @orgId, @code, @codeKey, @name, @sortKey, @kind, @unit, @netPrice, @vatRate,
       @grossPrice, @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET code = @code, code_key = @codeKey, name = @name,
       sort_key = @sortKey, kind = @kind, unit = @unit, net_price = @netPrice, vat_rate = @vatRate,
       gross_price = @grossPrice, active = @active`,
    {
      ...product,
      codeKey: toCodeKey(product.code),
      sortKey: createSortKey(product.name),
      netPrice: toMinorUnits(product.netPrice),
      vatRate: toMinorUnits(product.vatRate),
      grossPrice: getGrossPrice(product),
      active: Number(product.active),
    },
  );
  updateSearchIndex(
    database,
    { entity: 'product', id: product.id },
    getProductSearchValues(product),
  );
}

export function deleteProductRow(database, id) {
  removeFromSearchIndex(database, { entity: 'product', id });
  database.execute('DELETE FROM products WHERE id = @id', { id });
}

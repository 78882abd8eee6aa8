import { fromMinorUnits, toMinorUnits } from '@parafa/domain/money';
import { getGrossPrice, getProductSearchValues, toCodeKey } from '@parafa/domain/products';
import { createSortKey } from '@parafa/domain/search';

import { listAlphabetically, listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_PRODUCT = `
  SELECT id, org_id AS orgId, code, name, kind, unit, net_price AS netPrice, vat_rate AS vatRate,
    active, created_at AS createdAt, updated_at AS updatedAt
  FROM products`;

function toProduct(row) {
  const price = { netPrice: fromMinorUnits(row.netPrice), vatRate: fromMinorUnits(row.vatRate) };
  return { ...row, ...price, grossPrice: getGrossPrice(price), active: Boolean(row.active) };
}

const PRODUCT_LIST = {
  entity: 'product',
  selectSql: SELECT_PRODUCT,
  toRecord: toProduct,
  filters: {
    active: { sql: 'products.active = @active' },
    kind: { sql: 'products.kind = @kind' },
  },
};

export function findProduct(database, id) {
  const row = database.getRow(`${SELECT_PRODUCT} WHERE id = @id`, { id });
  return row && toProduct(row);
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
       active, created_at)
     VALUES (@id, @orgId, @code, @codeKey, @name, @sortKey, @kind, @unit, @netPrice, @vatRate,
       @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET code = @code, code_key = @codeKey, name = @name,
       sort_key = @sortKey, kind = @kind, unit = @unit, net_price = @netPrice, vat_rate = @vatRate,
       active = @active`,
    {
      ...product,
      codeKey: toCodeKey(product.code),
      sortKey: createSortKey(product.name),
      netPrice: toMinorUnits(product.netPrice),
      vatRate: toMinorUnits(product.vatRate),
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

import { toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const CATEGORY_JSON = `json_object(
  'id', id, 'orgId', org_id, 'name', name, 'active', ${toBooleanSql('active')},
  'createdAt', created_at, 'updatedAt', updated_at)`;

const CATEGORY_LIST = {
  entity: 'expense_category',
  recordSql: CATEGORY_JSON,
  filters: { active: { sql: 'expense_categories.active = @active' } },
};

export function findExpenseCategory(database, id) {
  return database.getJson(`SELECT ${CATEGORY_JSON} FROM expense_categories WHERE id = @id`, { id });
}

export function listExpenseCategories(database, user, query) {
  return listNewestFirst(database, user, CATEGORY_LIST, query);
}

export function listAllExpenseCategories(database, orgId) {
  return database.getJson(
    `SELECT json_group_array(${CATEGORY_JSON}) FROM expense_categories WHERE org_id = @orgId`,
    { orgId },
  );
}

export function saveExpenseCategory(database, category) {
  database.execute(
    `INSERT INTO expense_categories (id, org_id, name, active, created_at)
     VALUES (@id, @orgId, @name, @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET name = @name, active = @active`,
    { ...category, active: Number(category.active) },
  );
  updateSearchIndex(database, { entity: 'expense_category', id: category.id }, [category.name]);
}

export function deleteExpenseCategoryRow(database, id) {
  removeFromSearchIndex(database, { entity: 'expense_category', id });
  database.execute('DELETE FROM expense_categories WHERE id = @id', { id });
}

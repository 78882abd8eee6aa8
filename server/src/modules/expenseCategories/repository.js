import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_CATEGORY = `
  SELECT id, org_id AS orgId, name, active, created_at AS createdAt, updated_at AS updatedAt
  FROM expense_categories`;

function toCategory(row) {
  return { ...row, active: Boolean(row.active) };
}

const CATEGORY_LIST = {
  entity: 'expense_category',
  selectSql: SELECT_CATEGORY,
  toRecord: toCategory,
  filters: { active: { sql: 'expense_categories.active = @active' } },
};

export function findExpenseCategory(database, id) {
  const row = database.getRow(`${SELECT_CATEGORY} WHERE id = @id`, { id });
  return row && toCategory(row);
}

export function listExpenseCategories(database, user, query) {
  return listNewestFirst(database, user, CATEGORY_LIST, query);
}

export function listAllExpenseCategories(database, orgId) {
  return database.getRows(`${SELECT_CATEGORY} WHERE org_id = @orgId`, { orgId }).map(toCategory);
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

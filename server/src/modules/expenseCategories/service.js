import {
  buildExpenseCategory,
  editExpenseCategory,
  EXPENSE_CATEGORY_FIELDS,
  validateExpenseCategory,
} from '@parafa/domain/expenseCategories';
import { getChangedFields, hasFields } from '@parafa/domain/records';

import {
  deleteExpenseCategoryRow,
  listAllExpenseCategories,
  saveExpenseCategory,
} from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function commitCategory(context, { action, previous, category }) {
  const { database, orgId } = context;
  assertValid(validateExpenseCategory(category, listAllExpenseCategories(database, orgId)));

  const fields = getChangedFields(previous, category, EXPENSE_CATEGORY_FIELDS);
  if (!hasFields(fields)) return;
  saveExpenseCategory(database, { ...category, orgId });
  logWrite(context, { entity: 'expense_category', id: category.id, action, fields });
}

export function createExpenseCategory(context, input) {
  assertIdUnused(context, 'expense_category', input.id);
  const category = buildExpenseCategory(input, context);
  commitCategory(context, { action: 'create', previous: {}, category });
}

export function updateExpenseCategory(context, id, input) {
  const previous = getReadableRecord(context, 'expense_category', id);
  assertNoConflict(context, 'expense_category', id, input.baseUpdatedAt);
  commitCategory(context, {
    action: 'update',
    previous,
    category: editExpenseCategory(previous, input),
  });
}

export function deleteExpenseCategory(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'expense_category', id, baseUpdatedAt },
    { saveRecord: saveExpenseCategory, deleteRow: deleteExpenseCategoryRow },
  );
}

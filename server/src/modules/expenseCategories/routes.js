import { Router } from 'express';

import { listExpenseCategories } from './repository.js';
import { createExpenseCategory, deleteExpenseCategory, updateExpenseCategory } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';

export const expenseCategoryRoutes = Router();

expenseCategoryRoutes.get('/expense-categories', handleList(listExpenseCategories));
expenseCategoryRoutes.get('/expense-categories/:id', handleRead('expense_category'));
expenseCategoryRoutes.post(
  '/expense-categories',
  handleCreate('expense_category', restrictToAdmins(createExpenseCategory)),
);
expenseCategoryRoutes.patch(
  '/expense-categories/:id',
  handleUpdate('expense_category', restrictToAdmins(updateExpenseCategory)),
);
expenseCategoryRoutes.delete(
  '/expense-categories/:id',
  handleDelete('expense_category', restrictToAdmins(deleteExpenseCategory)),
);

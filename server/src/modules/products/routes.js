import { Router } from 'express';

import { listProducts } from './repository.js';
import { createProduct, deleteProduct, updateProduct } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';

export const productRoutes = Router();

productRoutes.get('/products', handleList(listProducts));
productRoutes.get('/products/:id', handleRead('product'));
productRoutes.post('/products', handleCreate('product', restrictToAdmins(createProduct)));
productRoutes.patch('/products/:id', handleUpdate('product', restrictToAdmins(updateProduct)));
productRoutes.delete('/products/:id', handleDelete('product', restrictToAdmins(deleteProduct)));

import { Router } from 'express';

import { listContacts } from './repository.js';
import { createContact, deleteContact, updateContact } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const contactRoutes = Router();

contactRoutes.get('/contacts', handleList(listContacts));
contactRoutes.get('/contacts/:id', handleRead('contact'));
contactRoutes.post('/contacts', handleCreate('contact', createContact));
contactRoutes.patch('/contacts/:id', handleUpdate('contact', updateContact));
contactRoutes.delete('/contacts/:id', handleDelete('contact', deleteContact));

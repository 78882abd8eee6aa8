import { Router } from 'express';

import { listTemplates } from './repository.js';
import { createTemplate, deleteTemplate, updateTemplate } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';

export const templateRoutes = Router();

templateRoutes.get('/templates', handleList(listTemplates));
templateRoutes.get('/templates/:id', handleRead('template'));
templateRoutes.post('/templates', handleCreate('template', restrictToAdmins(createTemplate)));
templateRoutes.patch('/templates/:id', handleUpdate('template', restrictToAdmins(updateTemplate)));
templateRoutes.delete('/templates/:id', handleDelete('template', restrictToAdmins(deleteTemplate)));

import { Router } from 'express';

import { listTemplates } from './repository.js';
import { createTemplate, deleteTemplate, updateTemplate } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';
import { requireAdmin } from '../../http/requireAdmin.js';

export const templateRoutes = Router();

templateRoutes.get('/templates', handleList(listTemplates));
templateRoutes.get('/templates/:id', handleRead('template'));
templateRoutes.post('/templates', requireAdmin, handleCreate('template', createTemplate));
templateRoutes.patch('/templates/:id', requireAdmin, handleUpdate('template', updateTemplate));
templateRoutes.delete('/templates/:id', requireAdmin, handleDelete('template', deleteTemplate));

import { Router } from 'express';

import { listResources } from './repository.js';
import { createResource, deleteResource, updateResource } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';

export const resourceRoutes = Router();

resourceRoutes.get('/resources', handleList(listResources));
resourceRoutes.get('/resources/:id', handleRead('resource'));
resourceRoutes.post('/resources', handleCreate('resource', restrictToAdmins(createResource)));
resourceRoutes.patch('/resources/:id', handleUpdate('resource', restrictToAdmins(updateResource)));
resourceRoutes.delete('/resources/:id', handleDelete('resource', restrictToAdmins(deleteResource)));

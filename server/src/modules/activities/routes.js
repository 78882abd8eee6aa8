import { Router } from 'express';

import { listActivities } from './repository.js';
import { createActivity, deleteActivity, updateActivity } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const activityRoutes = Router();

activityRoutes.get('/activities', handleList(listActivities));
activityRoutes.get('/activities/:id', handleRead('activity'));
activityRoutes.post('/activities', handleCreate('activity', createActivity));
activityRoutes.patch('/activities/:id', handleUpdate('activity', updateActivity));
activityRoutes.delete('/activities/:id', handleDelete('activity', deleteActivity));

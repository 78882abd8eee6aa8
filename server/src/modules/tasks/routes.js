import { Router } from 'express';

import { listTasks } from './repository.js';
import { completeTask, createTask, deleteTask, reopenTask, updateTask } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const taskRoutes = Router();

taskRoutes.get('/tasks', handleList(listTasks));
taskRoutes.get('/tasks/:id', handleRead('task'));
taskRoutes.post('/tasks', handleCreate('task', createTask));
taskRoutes.patch('/tasks/:id', handleUpdate('task', updateTask));
taskRoutes.delete('/tasks/:id', handleDelete('task', deleteTask));
taskRoutes.post('/tasks/:id/complete', handleUpdate('task', completeTask));
taskRoutes.post('/tasks/:id/reopen', handleUpdate('task', reopenTask));

import { Router } from 'express';

import { listEvents } from './repository.js';
import { createEvent, deleteEvent, updateEvent } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const eventRoutes = Router();

eventRoutes.get('/events', handleList(listEvents));
eventRoutes.get('/events/:id', handleRead('event'));
eventRoutes.post('/events', handleCreate('event', createEvent));
eventRoutes.patch('/events/:id', handleUpdate('event', updateEvent));
eventRoutes.delete('/events/:id', handleDelete('event', deleteEvent));

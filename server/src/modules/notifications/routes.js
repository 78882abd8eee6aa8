import { Router } from 'express';

import { listNotifications, markAllRead, markRead } from './repository.js';
import { handleList, handleRead, handleUpdate } from '../../http/handlers.js';

export const notificationRoutes = Router();

notificationRoutes.get('/notifications', handleList(listNotifications));
notificationRoutes.get('/notifications/:id', handleRead('notification'));
notificationRoutes.post('/notifications/:id/read', handleUpdate('notification', markRead));
notificationRoutes.post('/notifications/:id/read-all', handleUpdate('notification', markAllRead));

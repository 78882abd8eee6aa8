import { Router } from 'express';

import { listUsers } from './repository.js';
import { handleList, handleRead } from '../../http/handlers.js';
import { getReadableRecord } from '../../records/readableRecords.js';

export const userRoutes = Router();

userRoutes.get('/users/me', ({ context }, response) => {
  response.json(getReadableRecord(context, 'user', context.userId));
});

userRoutes.get('/users', handleList(listUsers));
userRoutes.get('/users/:id', handleRead('user'));

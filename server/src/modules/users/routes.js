import { Router } from 'express';

import { deactivateUser, reactivateUser } from './deactivationService.js';
import { listUsers } from './repository.js';
import { createActivationLink, createUser, updateUser } from './service.js';
import {
  handleCreate,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';
import { requireAdmin } from '../../http/requireAdmin.js';
import { getReadableRecord } from '../../records/readableRecords.js';

export const userRoutes = Router();

userRoutes.get('/users/me', ({ context }, response) => {
  response.json(getReadableRecord(context, 'user', context.userId));
});

userRoutes.get('/users', handleList(listUsers));
userRoutes.get('/users/:id', handleRead('user'));
userRoutes.post('/users', handleCreate('user', restrictToAdmins(createUser)));
userRoutes.patch('/users/:id', handleUpdate('user', restrictToAdmins(updateUser)));
userRoutes.post('/users/:id/deactivate', handleUpdate('user', restrictToAdmins(deactivateUser)));
userRoutes.post('/users/:id/reactivate', handleUpdate('user', restrictToAdmins(reactivateUser)));

userRoutes.post('/users/:id/activation-link', requireAdmin, (request, response) => {
  const { app, context, params } = request;
  const link = context.database.runTransaction(() =>
    createActivationLink(context, params.id, app.locals.publicUrl),
  );
  response.json(link);
});

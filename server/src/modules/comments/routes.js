import { Router } from 'express';

import { listComments } from './repository.js';
import { createComment, deleteComment, updateComment } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const commentRoutes = Router();

commentRoutes.get('/comments', handleList(listComments));
commentRoutes.get('/comments/:id', handleRead('comment'));
commentRoutes.post('/comments', handleCreate('comment', createComment));
commentRoutes.patch('/comments/:id', handleUpdate('comment', updateComment));
commentRoutes.delete('/comments/:id', handleDelete('comment', deleteComment));

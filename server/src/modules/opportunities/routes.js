import { Router } from 'express';

import { listOpportunities } from './repository.js';
import { createOpportunity, deleteOpportunity, updateOpportunity } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const opportunityRoutes = Router();

opportunityRoutes.get('/opportunities', handleList(listOpportunities));
opportunityRoutes.get('/opportunities/:id', handleRead('opportunity'));
opportunityRoutes.post('/opportunities', handleCreate('opportunity', createOpportunity));
opportunityRoutes.patch('/opportunities/:id', handleUpdate('opportunity', updateOpportunity));
opportunityRoutes.delete('/opportunities/:id', handleDelete('opportunity', deleteOpportunity));

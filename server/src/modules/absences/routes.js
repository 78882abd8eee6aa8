import { Router } from 'express';

import { endAbsence, setAbsence } from './service.js';
import { handleUpdate } from '../../http/handlers.js';

export const absenceRoutes = Router();

absenceRoutes.post('/users/:id/set-absence', handleUpdate('user', setAbsence));
absenceRoutes.post('/users/:id/end-absence', handleUpdate('user', endAbsence));

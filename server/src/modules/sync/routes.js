import { Router } from 'express';

import { readSyncPage } from './service.js';

export const syncRoutes = Router();

syncRoutes.get('/sync', ({ context, query }, response) => {
  response.json(context.database.runReadTransaction(() => readSyncPage(context, query)));
});

import { Router } from 'express';

import { listHistory } from './service.js';

export const historyRoutes = Router();

historyRoutes.get('/history/:entity/:id', ({ context, params, query }, response) => {
  response.json(listHistory(context, params, query));
});

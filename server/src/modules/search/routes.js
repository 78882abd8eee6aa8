import { Router } from 'express';

import { searchRecords } from './service.js';

export const searchRoutes = Router();

searchRoutes.get('/search', ({ context, query }, response) => {
  response.type('json').send(searchRecords(context, query));
});

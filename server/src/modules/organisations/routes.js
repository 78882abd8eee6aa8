import { Router } from 'express';

import { findOrganisation } from './repository.js';

export const organisationRoutes = Router();

organisationRoutes.get('/organisation', (request, response) => {
  const { database, orgId } = request.context;
  response.json(findOrganisation(database, orgId));
});

import { Router } from 'express';

import { findOrganisation } from './repository.js';
import { updateOrganisation } from './service.js';
import { restrictToAdmins } from '../../http/handlers.js';
import { respondToWrite } from '../../http/respondToWrite.js';

export const organisationRoutes = Router();

organisationRoutes.get('/organisation', (request, response) => {
  const { database, orgId } = request.context;
  response.json(findOrganisation(database, orgId));
});

organisationRoutes.patch('/organisation', (request, response) => {
  const result = { entity: 'organisation', id: request.context.orgId };
  return respondToWrite(
    request,
    response,
    result,
    restrictToAdmins(context => updateOrganisation(context, request.body)),
  );
});

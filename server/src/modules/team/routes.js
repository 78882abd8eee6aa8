import { getRecentWorkStart } from '@parafa/domain/teamActivity';
import { canApprove } from '@parafa/domain/users';
import { Router } from 'express';

import { listTeamDocuments, listTeamProcesses, listTeamTasks } from './repository.js';
import { assertPermitted } from '../../http/errors.js';

function handleTeamList(listRecords) {
  return ({ context: { database, user, now }, query }, response) => {
    assertPermitted(canApprove(user), 'read team activity without the approver or admin role');
    const since = getRecentWorkStart(now);
    response.type('json').send(listRecords(database, user, { ...query, since }));
  };
}

export const teamRoutes = Router();

teamRoutes.get('/team/documents', handleTeamList(listTeamDocuments));
teamRoutes.get('/team/processes', handleTeamList(listTeamProcesses));
teamRoutes.get('/team/tasks', handleTeamList(listTeamTasks));

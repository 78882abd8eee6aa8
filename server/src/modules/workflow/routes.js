import { DECISIONS } from '@parafa/domain/processes';
import { Router } from 'express';

import { findProcessIdOfStep, listOwnSteps, listProcesses } from './repository.js';
import { cancelProcess, startProcess } from './service.js';
import { decideStep, getReadableStep, reassignStep } from './stepService.js';
import { handleCreate, handleList, handleRead, handleUpdate } from '../../http/handlers.js';
import { respondToWrite } from '../../http/respondToWrite.js';

/** A step is a child row, so a command on it responds with its process. */
function handleStepCommand(runCommand) {
  return (request, response) => {
    const stepId = request.params.id;
    const id = findProcessIdOfStep(request.context.database, stepId);
    return respondToWrite(request, response, { entity: 'process', id }, context =>
      runCommand(context, stepId, request.body ?? {}),
    );
  };
}

export const workflowRoutes = Router();

workflowRoutes.get('/workflow/instances', handleList(listProcesses));
workflowRoutes.get('/workflow/instances/:id', handleRead('process'));
workflowRoutes.post('/workflow/instances', handleCreate('process', startProcess));
workflowRoutes.post('/workflow/instances/:id/cancel', handleUpdate('process', cancelProcess));

workflowRoutes.get('/steps', handleList(listOwnSteps));
workflowRoutes.get('/steps/:id', ({ context, params }, response) => {
  response.json(getReadableStep(context, params.id).step);
});
workflowRoutes.post('/steps/:id/reassign', handleStepCommand(reassignStep));
for (const decision of Object.keys(DECISIONS)) {
  workflowRoutes.post(
    `/steps/:id/${decision}`,
    handleStepCommand((context, stepId, body) =>
      decideStep(context, stepId, { ...body, decision }),
    ),
  );
}

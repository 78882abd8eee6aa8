import { transferOpenSteps } from '@parafa/domain/successors';

import { commitProcess } from '../../workflow/commitProcess.js';
import { findProcess } from '../../workflow/repository.js';
import { listActiveUsers } from '../repository.js';

/** The history names each process's first transferred step. */
export function transferSteps(context, transfer) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);
  const processIds = database.getValues(
    `SELECT DISTINCT process_id FROM steps
     WHERE assignee_id = @leaverId AND status IN ('active', 'waiting')`,
    { leaverId: transfer.leaver.id },
  );

  for (const id of processIds) {
    const previous = findProcess(database, id);
    const process = transferOpenSteps(previous, transfer, activeUsers, context);
    const { name, assigneeId } = process.steps.find(
      (step, index) => step !== previous.steps[index],
    );
    commitProcess(context, { action: 'transfer', process, fields: { stepName: name, assigneeId } });
  }
}

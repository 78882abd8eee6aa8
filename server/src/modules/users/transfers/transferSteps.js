import { transferOpenSteps } from '@parafa/domain/successors';

import { findProcess } from '../../workflow/repository.js';
import { commitProcess } from '../../workflow/service.js';
import { listActiveUsers } from '../repository.js';

export function transferSteps(context, transfer) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);
  const processIds = database.getValues(
    `SELECT DISTINCT process_id FROM steps
     WHERE assignee_id = @leaverId AND status IN ('active', 'waiting')`,
    { leaverId: transfer.leaver.id },
  );

  for (const id of processIds) {
    commitProcess(context, {
      action: 'transfer',
      process: transferOpenSteps(findProcess(database, id), transfer, activeUsers, context),
      fields: { successorId: transfer.successor.id },
    });
  }
}

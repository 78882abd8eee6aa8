import { resolveNewManagerId } from '@parafa/domain/successors';

import { findUser, listActiveUsers } from '../repository.js';
import { commitUser } from '../service.js';

export function transferDirectReports(context, transfer) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);

  for (const report of activeUsers.filter(user => user.managerId === transfer.leaver.id)) {
    const previous = findUser(database, report.id);
    const managerId = resolveNewManagerId(report, transfer, activeUsers);
    commitUser(context, { action: 'transfer', previous, user: { ...previous, managerId } });
  }
}

import { findClaim } from '../../claims/repository.js';
import { commitProcess } from '../../workflow/commitProcess.js';
import { findProcess } from '../../workflow/repository.js';

/** A claim's process replaces its approver's decision, and the successor may be the claimant. */
function resolveNewOwnerId(database, process, successor) {
  if (process.targetType !== 'expense_claim') return successor.id;
  const claim = findClaim(database, process.targetId);
  return claim.absentUserId ?? claim.approverId;
}

/** The new owner follows the process and can cancel it. `startedBy` and `requesterId` stay. */
export function transferProcesses(context, { leaver, successor }) {
  const { database } = context;
  const ids = database.getValues(
    "SELECT id FROM processes WHERE owner_id = @leaverId AND status = 'running'",
    { leaverId: leaver.id },
  );
  for (const id of ids) {
    const previous = findProcess(database, id);
    const fields = { ownerId: resolveNewOwnerId(database, previous, successor) };
    commitProcess(context, { action: 'transfer', process: { ...previous, ...fields }, fields });
  }
}

import { logWrite } from '../../../records/logWrite.js';

export function transferCompanies(context, { leaver, successor }) {
  const ids = context.database.getValues(
    'UPDATE companies SET owner_id = @successorId WHERE owner_id = @leaverId RETURNING id',
    { leaverId: leaver.id, successorId: successor.id },
  );
  for (const id of ids) {
    logWrite(context, {
      entity: 'company',
      id,
      action: 'transfer',
      fields: { ownerId: successor.id },
    });
  }
}

import { findOpportunity } from '../../opportunities/repository.js';
import { commitOpportunity } from '../../opportunities/service.js';

export function transferOpportunities(context, { leaver, successor }) {
  const { database } = context;
  const ids = database.getValues('SELECT id FROM opportunities WHERE owner_id = @leaverId', {
    leaverId: leaver.id,
  });

  for (const id of ids) {
    const previous = findOpportunity(database, id);
    const opportunity = { ...previous, ownerId: successor.id };
    commitOpportunity(context, { action: 'transfer', previous, opportunity });
  }
}

import { replaceLeaver } from '@parafa/domain/successors';

import { findEvent } from '../../events/repository.js';
import { commitEvent } from '../../events/service.js';

/** Covers the events that have not ended. An invitation is personal, so it ends and is not handed over. */
export function transferEvents(context, transfer) {
  const { database, now } = context;
  const leaverId = transfer.leaver.id;
  const ids = database.getValues(
    `SELECT id FROM event_participants JOIN events ON events.sequence = event_sequence
     WHERE user_id = @leaverId AND event_participants.end_at > @now`,
    { leaverId, now },
  );
  for (const id of ids) {
    const previous = findEvent(database, id);
    const event = {
      ...previous,
      ownerId: replaceLeaver(previous.ownerId, transfer),
      attendeeIds: previous.attendeeIds.filter(attendeeId => attendeeId !== leaverId),
    };
    commitEvent(context, { action: 'transfer', previous, event });
  }
}

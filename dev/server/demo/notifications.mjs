import { parsePage } from '../../../server/src/db/pages.js';
import { processDueWork } from '../../../server/src/jobs/processDueWork.js';
import {
  listNotifications,
  markAllRead,
} from '../../../server/src/modules/notifications/repository.js';

function runDueWork({ database, now }) {
  const { signal } = new AbortController();
  return processDueWork({ database, now: new Date(now), publishChange: () => {}, signal });
}

function markInboxRead(context) {
  const [newest] = parsePage(listNotifications(context.database, context.user, { limit: 1 })).items;
  if (newest) markAllRead(context, newest.id);
}

/** The other planners raise the notifications. Everyone last read theirs two days ago. */
export function planNotifications({ timeline, users }) {
  for (const time of ['08:00', '17:00']) {
    timeline.addAction({
      daysAgo: 1,
      time,
      by: 'admin',
      prepareInput: runDueWork,
      runAction: () => {},
    });
  }
  for (const by of Object.keys(users)) {
    timeline.addAction({ daysAgo: 2, time: '08:00', by, runAction: markInboxRead });
  }
}

import { subDays } from 'date-fns/subDays';

import { runInBatches } from './runInBatches.js';
import { deleteNotificationsBefore } from '../modules/notifications/repository.js';
import { listOrganisationIds } from '../modules/organisations/repository.js';

const NOTIFICATION_RETENTION_DAYS = 366;

/** Devices drop the deleted notifications with their next pull. */
export async function deleteOldNotifications({ database, now, signal }) {
  const cutoff = subDays(now, NOTIFICATION_RETENTION_DAYS).toISOString();
  for (const orgId of listOrganisationIds(database)) {
    await runInBatches(signal, limit =>
      database.runTransaction(() =>
        deleteNotificationsBefore({ database, orgId }, { cutoff, limit }),
      ),
    );
  }
}

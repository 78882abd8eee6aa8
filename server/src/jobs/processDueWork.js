import { runInBatches } from './runInBatches.js';
import { getLastChangeSequence } from '../db/changeLog.js';
import { listWorkOfAbsentUsers } from '../modules/absences/repository.js';
import { refreshAbsences, rerouteWork } from '../modules/absences/service.js';
import { raiseReminders, REMINDER_QUERIES } from '../modules/notifications/reminders.js';
import { listOrganisationIds } from '../modules/organisations/repository.js';
import { createSystemContext } from '../records/createContext.js';

async function processOrganisation(context, signal) {
  const { database, orgId } = context;
  const runTransactions = processBatch =>
    runInBatches(signal, limit => database.runTransaction(() => processBatch(limit)));

  database.runTransaction(() => refreshAbsences(context));
  const remainingWork = listWorkOfAbsentUsers(database, orgId);
  await runTransactions(limit => {
    const batch = remainingWork.splice(0, limit);
    for (const work of batch) rerouteWork(context, work);
    return batch.length;
  });

  // Reminders come last, so that they go to whoever now has the work.
  for (const reminderSql of REMINDER_QUERIES) {
    await runTransactions(limit => raiseReminders(context, reminderSql, limit));
  }
}

/**
 * Moves work to and from substitutes, and raises the due reminders. It compares the stored state
 * with `now` and keeps no progress of its own, so one run catches up after any downtime.
 */
export async function processDueWork({ database, now, publishChange, signal }) {
  for (const orgId of listOrganisationIds(database)) {
    const lastSequence = getLastChangeSequence(database, orgId);
    await processOrganisation(createSystemContext({ database, orgId, now }), signal);
    if (getLastChangeSequence(database, orgId) !== lastSequence) publishChange(orgId);
  }
}

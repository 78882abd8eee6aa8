import { listUsersWithAbsence } from '../../absences/repository.js';
import { commitAbsence, rerouteAllWork } from '../../absences/service.js';

/**
 * The leaver's own absence ends, so that their work returns and is transferred with the rest. The
 * successor replaces them as a substitute, except in the successor's own absence, which ends.
 */
export function transferAbsences(context, { leaver, successor }) {
  for (const { id, absence } of listUsersWithAbsence(context.database, context.orgId)) {
    if (id === leaver.id) commitAbsence(context, id, null);
    if (absence.substituteId === leaver.id) {
      const transferred = id === successor.id ? null : { ...absence, substituteId: successor.id };
      commitAbsence(context, id, transferred);
    }
  }
  rerouteAllWork(context);
}

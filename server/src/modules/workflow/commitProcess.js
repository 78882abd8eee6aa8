import { getProcessOutcome } from '@parafa/domain/processes';

import { saveProcess } from './repository.js';
import { WORKFLOW_TARGETS } from './targets/index.js';
import { refreshReaders } from '../../access/readerIndex.js';
import { logWrite } from '../../records/logWrite.js';
import { getSubstitutionFields, routeProcess } from '../absences/routing.js';

/**
 * Saves the process, with a substitute in place of an absent assignee, and passes its new assignees
 * and its result on to the target.
 */
export function commitProcess(context, { action, process, fields }) {
  const { database, orgId } = context;
  const { id, targetType, targetId } = process;
  const routed = routeProcess(context, process);
  saveProcess(database, { ...routed, orgId });
  logWrite(context, { entity: 'process', id, action, fields });
  if (routed !== process) {
    logWrite(context, {
      entity: 'process',
      id,
      action: 'substitute',
      fields: getSubstitutionFields(routed),
    });
  }
  if (targetType === 'none') return;

  refreshReaders(database, { orgId, entity: targetType, id: targetId });
  if (process.status !== 'running') {
    WORKFLOW_TARGETS[targetType].releaseTarget(context, targetId, {
      outcome: getProcessOutcome(process),
      process,
    });
  }
}

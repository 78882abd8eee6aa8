import { listNewestFirst } from '../../db/pages.js';
import { DOCUMENT_LIST } from '../documents/repository.js';
import { TASK_LIST } from '../tasks/repository.js';
import { PROCESS_LIST } from '../workflow/repository.js';

export const DIRECT_REPORT_IDS_SQL =
  '(SELECT id FROM users WHERE users.org_id = @orgId AND manager_id = @userId)';

/** Narrows `definition` by `sql`, which selects the direct reports' work that is open or dates from `@since`. */
function defineTeamList(definition, sql) {
  return { ...definition, filters: { since: { sql, isSelective: true } } };
}

const TEAM_TASK_LIST = defineTeamList(
  TASK_LIST,
  `tasks.sequence IN (
    SELECT sequence FROM tasks WHERE assignee_id IN ${DIRECT_REPORT_IDS_SQL} AND status = 'open'
    UNION ALL
    SELECT sequence FROM tasks WHERE completed_by IN ${DIRECT_REPORT_IDS_SQL} AND completed_at >= @since)`,
);

const TEAM_PROCESS_LIST = defineTeamList(
  PROCESS_LIST,
  `processes.sequence IN (
    SELECT parent.sequence FROM steps JOIN processes AS parent ON parent.id = process_id
    WHERE assignee_id IN ${DIRECT_REPORT_IDS_SQL} AND steps.status = 'active'
    UNION ALL
    SELECT parent.sequence FROM steps JOIN processes AS parent ON parent.id = process_id
    WHERE finished_by IN ${DIRECT_REPORT_IDS_SQL} AND steps.finished_at >= @since)`,
);

const TEAM_DOCUMENT_LIST = defineTeamList(
  DOCUMENT_LIST,
  `documents.sequence IN (
    SELECT sequence FROM documents WHERE registered_by IN ${DIRECT_REPORT_IDS_SQL} AND registered_at >= @since)`,
);

export function listTeamTasks(database, user, query) {
  return listNewestFirst(database, user, TEAM_TASK_LIST, query);
}

export function listTeamProcesses(database, user, query) {
  return listNewestFirst(database, user, TEAM_PROCESS_LIST, query);
}

export function listTeamDocuments(database, user, query) {
  return listNewestFirst(database, user, TEAM_DOCUMENT_LIST, query);
}

import { AUTH_ROWS } from './auth.js';
import { CALENDAR_ROWS } from './calendar.js';
import { CATALOGUE_ROWS } from './catalogues.js';
import { CLAIM_ROWS } from './claims.js';
import { COMMENT_ROWS } from './comments.js';
import { CRM_ROWS } from './crm.js';
import { DATA_EXCHANGE_ROWS } from './dataExchange.js';
import { DOCUMENT_ROWS } from './documents.js';
import { FILE_ROWS } from './files.js';
import { NOTIFICATION_ROWS } from './notifications.js';
import { OVERVIEW_ROWS } from './overviews.js';
import { TASK_ROWS } from './tasks.js';
import { USER_ROWS } from './users.js';
import { WORKFLOW_ROWS } from './workflow.js';

/** @type {import('../support/accessRows.js').AccessRow[]} */
export const ACCESS_ROWS = [
  ...AUTH_ROWS,
  ...CALENDAR_ROWS,
  ...CATALOGUE_ROWS,
  ...CLAIM_ROWS,
  ...COMMENT_ROWS,
  ...CRM_ROWS,
  ...DATA_EXCHANGE_ROWS,
  ...DOCUMENT_ROWS,
  ...FILE_ROWS,
  ...NOTIFICATION_ROWS,
  ...OVERVIEW_ROWS,
  ...TASK_ROWS,
  ...USER_ROWS,
  ...WORKFLOW_ROWS,
];

export function listRows({ operationId }) {
  return ACCESS_ROWS.filter(row => row.operationId === operationId);
}

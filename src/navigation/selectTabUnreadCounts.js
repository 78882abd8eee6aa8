import { createSelector } from '@reduxjs/toolkit';

import { selectUnreadNotifications } from '../entities/notifications/notificationSelectors';

const TAB_NAMES_BY_TARGET_TYPE = { document: 'Documents', process: 'Workflow' };
const CLAIM_INBOX_KINDS = ['claim_assigned', 'claim_due_soon', 'claim_overdue'];

/** The tab that lists the notification's record. A claim to decide is in the workflow inbox. */
function getTabName({ kind, targetType }) {
  if (CLAIM_INBOX_KINDS.includes(kind)) return 'Workflow';
  return TAB_NAMES_BY_TARGET_TYPE[targetType] ?? 'More';
}

/** By tab name. A tab with nothing unread has no entry. */
export const selectTabUnreadCounts = createSelector([selectUnreadNotifications], notifications => {
  const counts = {};
  for (const name of notifications.map(getTabName)) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
});

import { deleteExpiredRows } from './deleteExpiredRows.js';
import { deleteOldNotifications } from './deleteOldNotifications.js';
import { deletePartialUploads } from './deletePartialUploads.js';
import { deleteUnusedFiles } from './deleteUnusedFiles.js';
import { processDueWork } from './processDueWork.js';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

/** @type {import('./createJobScheduler.js').Job[]} */
export const JOBS = [
  { name: 'deleteExpiredRows', intervalMs: HOUR_MS, run: deleteExpiredRows },
  { name: 'deleteOldNotifications', intervalMs: 24 * HOUR_MS, run: deleteOldNotifications },
  { name: 'deletePartialUploads', intervalMs: HOUR_MS, run: deletePartialUploads },
  { name: 'deleteUnusedFiles', intervalMs: 24 * HOUR_MS, run: deleteUnusedFiles },
  { name: 'processDueWork', intervalMs: MINUTE_MS, run: processDueWork },
];

import { transferAbsences } from './transferAbsences.js';
import { transferBookings } from './transferBookings.js';
import { transferClaims } from './transferClaims.js';
import { transferCompanies } from './transferCompanies.js';
import { transferDirectReports } from './transferDirectReports.js';
import { transferDocuments } from './transferDocuments.js';
import { transferEvents } from './transferEvents.js';
import { transferOpportunities } from './transferOpportunities.js';
import { transferProcesses } from './transferProcesses.js';
import { transferSteps } from './transferSteps.js';
import { transferTasks } from './transferTasks.js';
import { transferTemplateSteps } from './transferTemplateSteps.js';

/**
 * Each hands one kind of record from a deactivated user to their successor. They run in order,
 * after the leaver has become inactive. Direct reports come first, because approvals are routed by
 * manager. Absences follow, because they decide which open work the leaver holds. Claims precede
 * their processes, and events their bookings.
 *
 * @type {((context, transfer: import('@parafa/domain/successors').Transfer) => void)[]}
 */
export const TRANSFERS = [
  transferDirectReports,
  transferAbsences,
  transferClaims,
  transferCompanies,
  transferDocuments,
  transferOpportunities,
  transferProcesses,
  transferSteps,
  transferTasks,
  transferTemplateSteps,
  transferEvents,
  transferBookings,
];

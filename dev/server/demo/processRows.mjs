import { MONTHLY_INVOICES } from './documentRows.mjs';

/**
 * By document key. An event: days ago, time, person, command, then the command's text (for `start`,
 * the template's key) and, for `reassign`, the new assignee.
 */
// prettier-ignore
const DOCUMENT_PROCESSES = {
  // Waiting for the approver: one overdue, two due today, two later.
  hinges: [[6, '10:05', 'employee', 'start', 'materials'], [4, '11:20', 'employee', 'complete', 'Counted and put in the warehouse.']],
  oakBoards: [[4, '09:30', 'employee', 'start', 'materials'], [2, '14:00', 'employee', 'complete', 'All 120 boards arrived.']],
  lacquer: [[2, '16:30', 'designer', 'start', 'twoApprovals']],
  transport: [[1, '14:10', 'seller', 'start', 'twoApprovals']],
  hotelContract: [[1, '16:25', 'seller', 'start', 'twoApprovals']],

  // Waiting for the employee.
  velvet: [[1, '11:00', 'employee', 'start', 'materials']],
  complaint: [[1, '10:15', 'receptionist', 'start', 'warranty']],

  // Waiting for the admin, and for the director after a reassignment.
  spindle: [[5, '09:45', 'employee', 'start', 'twoApprovals'], [2, '12:30', 'approver', 'approve', 'The machine is running again.']],
  hotelOffer: [[3, '13:00', 'seller', 'start', 'twoApprovals'], [2, '09:10', 'approver', 'reassign', 'The discount is above my limit.', 'director']],

  // Finished.
  expressParcels: [[9, '10:00', 'employee', 'start', 'twoApprovals'], [8, '15:40', 'approver', 'reject', 'Two of these parcels were already on the monthly invoice.']],
  guesthouseOffer: [[20, '11:15', 'seller', 'start', 'twoApprovals'], [19, '09:05', 'seller', 'cancel', 'The customer has postponed the renovation.']],
  leaseAnnex: [[8, '12:00', 'approver', 'start', 'twoApprovals'], [7, '10:30', 'admin', 'approve', 'The rent stays the same.'], [7, '10:35', 'admin', 'approve']],
  fairStand: [[12, '09:50', 'seller', 'start', 'twoApprovals'], [11, '14:00', 'approver', 'approve'], [10, '09:15', 'admin', 'approve']],
  beech: [[38, '09:20', 'employee', 'start', 'materials'], [37, '13:45', 'employee', 'complete', 'Six boards are cracked. I will ask for a correction.'], [36, '10:10', 'approver', 'approve'], [34, '11:00', 'admin', 'complete']],
  chairs: [[33, '10:30', 'receptionist', 'start', 'warranty'], [31, '15:00', 'employee', 'complete', 'The glue failed in both chairs.'], [30, '09:40', 'approver', 'approve', 'Repair them free of charge.']],
  timberSupply: [[47, '12:10', 'employee', 'start', 'twoApprovals'], [46, '09:00', 'approver', 'reassign', 'I am away until Monday.', 'director'], [45, '16:20', 'director', 'approve'], [44, '10:45', 'admin', 'approve']],
  schoolDesks: [[72, '13:30', 'seller', 'start', 'twoApprovals'], [71, '09:25', 'approver', 'approve'], [69, '12:00', 'admin', 'approve']],
};

// prettier-ignore
const STANDALONE_PROCESSES = [
  {
    key: 'extractor', title: 'Dust extractor for the sanding room',
    description: 'The old one no longer keeps up. The best quote is PLN 8,900 net.',
    events: [[1, '09:40', 'employee', 'start', 'equipment']],
  },
  {
    key: 'monitor', title: 'Second monitor for the design desk',
    events: [[27, '10:20', 'designer', 'start', 'equipment'], [26, '11:00', 'approver', 'approve'], [23, '14:30', 'admin', 'complete', 'It arrives on Thursday.']],
  },
];

const MONTHLY_PROCESSES = MONTHLY_INVOICES.map(({ key, daysAgo, owner }) => ({
  key,
  events: [
    [daysAgo, '09:15', owner, 'start', 'twoApprovals'],
    [daysAgo - 1, '11:40', 'approver', 'approve'],
    [daysAgo - 2, '14:05', 'admin', 'approve'],
  ],
}));

/** A process with a `title` has no target. Any other has the key of its document. */
export const PROCESSES = [
  ...Object.entries(DOCUMENT_PROCESSES).map(([key, events]) => ({ key, events })),
  ...STANDALONE_PROCESSES,
  ...MONTHLY_PROCESSES,
];

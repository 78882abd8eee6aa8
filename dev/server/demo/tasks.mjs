import { completeTask, createTask } from '../../../server/src/modules/tasks/service.js';

/**
 * Key, days ago, creator, assignee, title, days until it is due, then options (`time`, `priority`,
 * `description`, `related` as entity and key, `doneDaysAgo`).
 */
// prettier-ignore
const TASK_ROWS = [
  ['walnutSample', 2, 'approver', 'approver', 'Send the walnut sample', 0, { related: ['company', 'hotel'] }],
  ['signAnnex', 6, 'admin', 'approver', 'Sign the annex', -1, { priority: 'high', related: ['document', 'leaseAnnex'], description: 'The mall needs two signed copies. Zofia can send them by courier.' }],
  ['forecast', 3, 'director', 'approver', 'Prepare the quarterly sales forecast', 1, { time: '12:00' }],
  ['holidayPlan', 5, 'admin', 'approver', 'Collect the team’s holiday plans', 5],
  ['reviews', 9, 'approver', 'approver', 'Schedule the annual reviews', 16],
  ['showroom', 11, 'approver', 'approver', 'Think over the showroom layout', null, { priority: 'low' }],
  ['fairBudget', 10, 'director', 'approver', 'Confirm the trade fair budget', -4, { doneDaysAgo: 5 }],
  ['moisture', 3, 'approver', 'employee', 'Check the moisture of the oak boards', -2, { priority: 'high', related: ['document', 'oakBoards'], description: 'Measure ten boards from each pallet. Anything over 10% goes back.' }],
  ['hingePrices', 4, 'approver', 'employee', 'Ask for next year’s hinge prices', 0, { related: ['company', 'fittings'] }],
  ['correction', 7, 'employee', 'employee', 'Chase the corrected courier invoice', 2, { related: ['document', 'expressParcels'] }],
  ['pallets', 2, 'employee', 'colleague', 'Return the empty pallets', 3, { related: ['company', 'sawmill'] }],
  ['belts', 6, 'employee', 'employee', 'Order sanding belts', -1, { doneDaysAgo: 1 }],
  ['measureRooms', 2, 'approver', 'seller', 'Measure the rooms on the second floor', 4, { priority: 'high', related: ['company', 'hotel'] }],
  ['libraryOffer', 8, 'seller', 'seller', 'Send the shelving offer', -3, { related: ['company', 'library'] }],
  ['catalogues', 9, 'approver', 'seller', 'Order catalogues for the fair', -2, { doneDaysAgo: 3 }],
  ['drawings', 2, 'seller', 'designer', 'Draw the wardrobe with sliding doors', 6, { related: ['company', 'hotel'] }],
  ['courier', 4, 'approver', 'receptionist', 'Book a courier for the samples', -2, { doneDaysAgo: 2 }],
  ['insurance', 5, 'admin', 'admin', 'Renew the fleet insurance', 2, { priority: 'high', related: ['company', 'insurer'] }],
  ['closeMonth', 6, 'admin', 'accountant', 'Close last month’s books', 1],
];

function planTask(
  { timeline, users, getId },
  [key, daysAgo, by, assignee, title, dueDays, options = {}],
) {
  const { time, related, doneDaysAgo, ...fields } = options;
  const dueDate = dueDays !== null && timeline.getDate(-dueDays, time ?? '23:59');
  if (dueDate && !time) dueDate.setSeconds(59, 999);
  const input = {
    ...fields,
    id: getId('task', key),
    title,
    assigneeId: users[assignee].id,
    dueAt: dueDate ? dueDate.toISOString() : null,
    relatedType: related?.[0],
    relatedId: related && getId(...related),
  };

  timeline.addAction({
    daysAgo,
    time: '11:00',
    by,
    runAction: context => createTask(context, input),
  });
  if (doneDaysAgo) {
    const runAction = context => completeTask(context, input.id, {});
    timeline.addAction({ daysAgo: doneDaysAgo, time: '14:20', by: assignee, runAction });
  }
}

export function planTasks(demo) {
  for (const row of TASK_ROWS) planTask(demo, row);
}

import { setAbsence } from '../../../server/src/modules/absences/service.js';

/** The absent person, their substitute, and the first and last day as days from today. */
const ABSENCE_ROWS = [
  ['director', 'approver', -1, 5],
  ['seller', 'designer', 9, 20],
];

export function planAbsences({ timeline, users }) {
  for (const [by, substitute, firstDay, lastDay] of ABSENCE_ROWS) {
    const input = {
      substituteId: users[substitute].id,
      startDate: timeline.formatDay(-firstDay),
      endDate: timeline.formatDay(-lastDay),
    };
    const runAction = context => setAbsence(context, context.userId, input);
    timeline.addAction({ daysAgo: 1, time: '15:30', by, runAction });
  }
}

import { randomUUID } from 'node:crypto';

import { createComment } from '../../../server/src/modules/comments/service.js';

/** Target type, target key, days ago, time, author, text, then the people that it mentions. */
// prettier-ignore
const COMMENT_ROWS = [
  ['document', 'oakBoards', 3, '10:12', 'approver', 'Is this the price from the annual contract?'],
  ['document', 'oakBoards', 3, '10:40', 'employee', 'Yes, PLN 125 net a board. The second version only corrects their bank account.'],
  ['document', 'hinges', 2, '13:05', 'employee', 'Marta, they give us 2% off if we pay this week.'],
  ['document', 'hotelContract', 2, '11:30', 'seller', 'The hotel asked to move the second delivery. It is in version 2.'],
  ['document', 'complaint', 1, '12:15', 'receptionist', 'The manager also phoned. She would like a visit this week.'],
  ['document', 'expressParcels', 7, '09:20', 'employee', 'I have asked them for a corrected invoice.'],
  ['document', 'finishes', 21, '14:45', 'seller', 'Could I get a sample of the smoked oak for the showroom?'],
  ['document', 'finishes', 20, '08:10', 'designer', 'It is on your desk.'],
  ['document', 'stocktaking', 4, '09:35', 'foreman', 'The paint shop will be counted first.'],
  ['task', 'signAnnex', 2, '12:20', 'admin', 'The lawyers have no more remarks, so it is ready to sign.'],
  ['task', 'moisture', 1, '08:45', 'employee', 'Two pallets are measured, both at 8%. The meter is back tomorrow.'],
  ['expense_claim', 'hotelVisit', 2, '09:15', 'seller', 'Both parking fees are right: one in town and one at the hotel.'],
  ['process', 'extractor', 1, '15:10', 'employee', 'The supplier holds this price until the end of the month.'],
  ['document', 'hotelContract', 1, '16:40', 'seller', '@Marta Zielińska the hotel would like to sign on Friday. Can you look at it before then?', 'approver'],
];

export function planComments({ timeline, users, getId }) {
  for (const [targetType, key, daysAgo, time, by, body, ...mentionedKeys] of COMMENT_ROWS) {
    const mentionedUserIds = mentionedKeys.map(personKey => users[personKey].id);
    const input = {
      id: randomUUID(),
      targetType,
      targetId: getId(targetType, key),
      body,
      mentionedUserIds,
    };
    timeline.addAction({ daysAgo, time, by, runAction: context => createComment(context, input) });
  }
}

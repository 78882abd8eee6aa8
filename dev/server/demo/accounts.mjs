import { INVITED_PERSON } from './people.mjs';
import { deactivateUser } from '../../../server/src/modules/users/deactivationService.js';
import { createUser } from '../../../server/src/modules/users/service.js';

export function planAccounts({ timeline, users, getId }) {
  const deactivateLeaver = context =>
    deactivateUser(context, users.leaver.id, {
      successorId: users.foreman.id,
    });
  const invitePerson = context =>
    createUser(context, { ...INVITED_PERSON, id: getId('user', 'invited'), managerId: null });

  timeline.addAction({ daysAgo: 40, by: 'admin', runAction: deactivateLeaver });
  timeline.addAction({ daysAgo: 1, by: 'admin', runAction: invitePerson });
}

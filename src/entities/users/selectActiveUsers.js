import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../sync/overlay';

/** In the order that they were created, as `@parafa/domain/assignees` expects. */
export const selectActiveUsers = createSelector([state => selectRecords(state, 'user')], users =>
  users.filter(user => user.active).sort((first, second) => first.sequence - second.sequence),
);

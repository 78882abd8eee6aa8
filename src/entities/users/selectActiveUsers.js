import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../sync/overlay';
import { compareStrings } from '../records/recordKeys';

/** In the order that they were created, as `@parafa/domain/assignees` expects. */
export const selectActiveUsers = createSelector([state => selectRecords(state, 'user')], users =>
  users
    .filter(user => user.active)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt)),
);

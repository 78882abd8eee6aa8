import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupTasks } from './groupTasks';
import { TASK_LIST } from './taskListDefinition';
import { isDelegatedBy } from './taskSelectors';
import { useRecordList } from '../records/useRecordList';
import { useCurrentUser } from '../users/useCurrentUser';

const SCOPES = {
  mine: { isListed: (task, userId) => task.assigneeId === userId, userParam: 'assigneeId' },
  delegated: { isListed: isDelegatedBy, userParam: 'creatorId' },
};

/** @param {{ scope: 'mine' | 'delegated', status: 'open' | 'done' }} view */
export function useTaskSections({ scope, status }, now) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { isListed, userParam } = SCOPES[scope];
  const filter = useCallback(
    task => task.status === status && isListed(task, userId),
    [status, isListed, userId],
  );
  // The cache holds all of the user's open tasks.
  const params = status === 'open' ? null : { status, [userParam]: userId };
  const list = useRecordList(TASK_LIST, { filter, params });

  const sections = useMemo(
    () =>
      groupTasks(list.records, now).map(section => ({
        ...section,
        title: t(`tasks.section.${section.key}`),
        tone: section.key === 'overdue' ? 'danger' : undefined,
      })),
    [list.records, now, t],
  );

  return { list, sections };
}

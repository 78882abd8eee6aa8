import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import { PROCESS_LIST } from '../../../entities/processes/processList';
import { useRecordList } from '../../../entities/records/useRecordList';
import { selectConfirmedTable } from '../../../sync/overlay';
import { groupProcesses } from '../groupProcesses';
import { INBOX_VIEWS } from '../inboxViews';

export function useInbox(viewName, now) {
  const { t } = useTranslation();
  const userId = useSelector(state => state.userId);
  const users = useSelector(state => selectConfirmedTable(state, 'user'));
  const { segment, isListed, getParams } = INBOX_VIEWS[viewName];
  const claims = useSelector(selectAwaitingClaims);
  const filter = useCallback(
    process => isListed(process, { userId, users }),
    [isListed, userId, users],
  );
  const list = useRecordList(PROCESS_LIST, { filter, params: getParams(userId) });

  const sections = useMemo(
    () =>
      [
        ...groupProcesses(list.records, now),
        { key: 'claims', items: segment === 'mine' ? claims : [] },
      ].map(section => ({
        ...section,
        title: t(`workflow.inbox.section.${section.key}`),
        tone: section.key === 'overdue' ? 'danger' : undefined,
      })),
    [list.records, claims, segment, now, t],
  );

  return { list, sections };
}

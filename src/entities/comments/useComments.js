import { MAX_PAGE_SIZE } from '@parafa/domain/limits';
import { useCallback } from 'react';

import { compareNewestFirst } from '../records/recordKeys';
import { useRecordList } from '../records/useRecordList';

const COMMENT_LIST = { entity: 'comment', compare: compareNewestFirst };

/** A record's comments, newest first: from the cache at once, then refreshed from the server. */
export function useComments(targetType, targetId) {
  const isOnTarget = useCallback(
    comment => comment.targetType === targetType && comment.targetId === targetId,
    [targetType, targetId],
  );
  const { records, loadMore } = useRecordList(COMMENT_LIST, {
    filter: isOnTarget,
    params: { targetType, targetId, limit: MAX_PAGE_SIZE },
  });
  return { comments: records, loadOlderComments: loadMore };
}

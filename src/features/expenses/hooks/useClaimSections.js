import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CLAIM_LIST } from '../../../entities/claims/claimList';
import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import { useRecordList } from '../../../entities/records/useRecordList';
import { groupOwnClaims, groupTeamClaims } from '../claimGroups';

const VIEWS = {
  mine: {
    isListed: (claim, userId) => claim.userId === userId,
    getParams: userId => ({ claimantId: userId }),
    groupClaims: groupOwnClaims,
  },
  drafts: {
    isListed: claim => claim.status === 'draft',
    getParams: () => null,
    groupClaims: groupOwnClaims,
  },
  team: {
    isListed: (claim, userId) => claim.userId !== userId,
    getParams: () => ({}),
    groupClaims: groupTeamClaims,
  },
};

/** @param {keyof typeof VIEWS} viewName */
export function useClaimSections(viewName, query) {
  const { t } = useTranslation();
  const userId = useSelector(state => state.userId);
  const awaitingClaims = useSelector(selectAwaitingClaims);
  const { isListed, getParams, groupClaims } = VIEWS[viewName];
  const filter = useCallback(claim => isListed(claim, userId), [isListed, userId]);
  const list = useRecordList(CLAIM_LIST, { query, filter, params: getParams(userId) });

  const sections = useMemo(
    () =>
      groupClaims(list.records, awaitingClaims).map(section => ({
        ...section,
        title: t(`expenses.list.section.${section.key}`),
        tone: section.key === 'toCorrect' ? 'danger' : undefined,
      })),
    [groupClaims, list.records, awaitingClaims, t],
  );

  const awaitingCount = awaitingClaims.filter(claim => VIEWS.team.isListed(claim, userId)).length;
  return { list, sections, awaitingCount };
}

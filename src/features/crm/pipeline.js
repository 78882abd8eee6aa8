import { isOpenStage, STAGES, sumByCurrency } from '@parafa/domain/opportunities';
import { createSelector } from '@reduxjs/toolkit';

import { selectOrganisation } from '../../entities/organisations/useOrganisation';
import { compareDatesNullLast } from '../../entities/records/recordKeys';
import { selectRecords } from '../../sync/overlay';

function compareByCloseDate(first, second) {
  return compareDatesNullLast(first.expectedClose, second.expectedClose);
}

/** In an open stage the soonest close date comes first. A closed stage keeps the given order. */
export function groupByStage(opportunities) {
  return STAGES.map(stage => {
    const items = opportunities.filter(opportunity => opportunity.stage === stage);
    return { stage, items: isOpenStage(stage) ? items.sort(compareByCloseDate) : items };
  });
}

/** Covers open opportunities only: the cache holds all of those, but not every closed one. */
export const selectPipeline = createSelector(
  [state => selectRecords(state, 'opportunity'), state => selectOrganisation(state)?.currency],
  (opportunities, currency) => {
    const openGroups = groupByStage(opportunities).filter(({ stage }) => isOpenStage(stage));
    return {
      totals: sumByCurrency(
        openGroups.flatMap(({ items }) => items),
        currency,
      ),
      stages: openGroups.map(({ stage, items }) => ({
        stage,
        count: items.length,
        totals: sumByCurrency(items, currency),
      })),
    };
  },
);

/** The stage that reopening returns a won or lost opportunity to. */
export function getLastOpenStage({ stageChanges }) {
  return stageChanges.filter(({ stage }) => isOpenStage(stage)).at(-1)?.stage ?? 'lead';
}

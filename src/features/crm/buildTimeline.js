import { compareStrings } from '../../entities/records/recordKeys';

function listStageEntries(opportunity) {
  const entries = opportunity.stageChanges.map((change, index) => ({
    kind: 'stageChange',
    key: `${opportunity.id}/${index}`,
    at: change.at,
    opportunity,
    change,
    isCreation: index === 0,
  }));
  // The sort is stable, so of two changes with one timestamp the later stays on top.
  return entries.reverse();
}

/** Activities, stage changes and documents as one list of entries, newest first. */
export function buildTimeline({ activities = [], opportunities = [], documents = [] }) {
  return [
    ...activities.map(activity => ({
      kind: 'activity',
      key: activity.id,
      at: activity.at,
      activity,
    })),
    ...opportunities.flatMap(listStageEntries),
    ...documents.map(document => ({
      kind: 'document',
      key: document.id,
      at: document.registeredAt ?? document.createdAt,
      document,
    })),
  ].sort((first, second) => compareStrings(second.at, first.at));
}

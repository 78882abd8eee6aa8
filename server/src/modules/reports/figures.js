import { fromMinorUnits } from '@parafa/domain/money';

/** @typedef {{ count: number, total: number }} Group `total` is in minor units or in seconds. */

/** @param {Group[]} groups @returns {Group} */
export function sumGroups(groups) {
  return {
    count: groups.reduce((sum, group) => sum + group.count, 0),
    total: groups.reduce((sum, group) => sum + group.total, 0),
  };
}

export function toAmountFigure({ count, total }) {
  return { count, amount: fromMinorUnits(total) };
}

export function toDurationFigure({ count, total }) {
  return { count, averageSeconds: count === 0 ? null : Math.round(total / count) };
}

/** Turns a page from `listSourceRows`, whose rows have an `amount`, from minor units into decimals. */
export function toAmountPage({ items, nextCursor }, currency) {
  return {
    currency,
    items: items.map(item => ({ ...item, amount: fromMinorUnits(item.amount) })),
    nextCursor,
  };
}

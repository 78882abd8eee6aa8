export const HOUR_HEIGHT = 56;
export const HOUR_LABEL_WIDTH = 44;
/** Text in the grid scales only this far, because the grid's own size is fixed. */
export const MAX_GRID_FONT_SCALE = 1.3;

export function toHeight(minuteCount) {
  return (minuteCount / 60) * HOUR_HEIGHT;
}

export function toPercent(count, totalCount) {
  return `${(100 * count) / totalCount}%`;
}

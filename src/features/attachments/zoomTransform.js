/** @typedef {{ x: number, y: number, scale: number }} Transform `x` and `y` are offsets from the frame's centre. */

const MAX_SCALE = 6;

export const UNZOOMED = { x: 0, y: 0, scale: 1 };

function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `offset`, and keeps the frame covered. */
export function panBy({ x, y, scale }, offset, frameSize) {
  'worklet';
  const maxX = (frameSize.width * (scale - 1)) / 2;
  const maxY = (frameSize.height * (scale - 1)) / 2;
  return {
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export function zoomAround(transform, factor, focalPoint, frameSize) {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const shiftRatio = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - frameSize.width / 2 - transform.x) * shiftRatio,
    y: (focalPoint.y - frameSize.height / 2 - transform.y) * shiftRatio,
  };
  return panBy({ x: transform.x, y: transform.y, scale }, offset, frameSize);
}

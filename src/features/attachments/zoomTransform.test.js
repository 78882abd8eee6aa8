import { panBy, UNZOOMED, zoomAround } from './zoomTransform';

const FRAME_SIZE = { width: 400, height: 800 };

test('keeps the content under the focal point in place', () => {
  expect(zoomAround(UNZOOMED, 2, { x: 100, y: 500 }, FRAME_SIZE)).toEqual({
    x: 100,
    y: -100,
    scale: 2,
  });
});

test('does not zoom out past the whole image', () => {
  expect(zoomAround(UNZOOMED, 0.5, { x: 100, y: 500 }, FRAME_SIZE).scale).toBe(1);
});

test('stops a drag at the edge of the content', () => {
  const zoomed = { x: 0, y: 0, scale: 2 };

  expect(panBy(zoomed, { x: 900, y: -900 }, FRAME_SIZE)).toEqual({ x: 200, y: -400, scale: 2 });
});

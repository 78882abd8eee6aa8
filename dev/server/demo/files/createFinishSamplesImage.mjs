import { PNG } from 'pngjs';

const FINISH_COLORS = [
  [226, 200, 160],
  [205, 163, 108],
  [184, 128, 70],
  [150, 136, 118],
  [122, 80, 48],
  [70, 52, 42],
];
const BACKGROUND_COLOR = [240, 238, 233];
const COLUMN_COUNT = 3;
const SAMPLE_SIZE = 280;
const GAP = 30;
const CELL_SIZE = SAMPLE_SIZE + GAP;

function getGrainBrightness(x, y) {
  const position = x + 14 * Math.sin(y / 95 + x / 70) + 4 * Math.sin(y / 31);
  return (
    0.94 + 0.06 * Math.sin(position / 4.3) * Math.sin(position / 19) + 0.03 * Math.sin(position)
  );
}

function getPixelColor(x, y) {
  if (x % CELL_SIZE < GAP || y % CELL_SIZE < GAP) return BACKGROUND_COLOR;
  const index = Math.floor(y / CELL_SIZE) * COLUMN_COUNT + Math.floor(x / CELL_SIZE);
  const brightness = getGrainBrightness(x, y);
  return FINISH_COLORS[index].map(channel => channel * brightness);
}

/** Six wood samples in a grid. */
export function createFinishSamplesImage() {
  const width = COLUMN_COUNT * CELL_SIZE + GAP;
  const height = (FINISH_COLORS.length / COLUMN_COUNT) * CELL_SIZE + GAP;
  const image = new PNG({ width, height });
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      image.data.set([...getPixelColor(x, y), 255], (y * width + x) * 4);
    }
  }
  return { fileName: 'Próbki wykończeń.png', mimeType: 'image/png', bytes: PNG.sync.write(image) };
}

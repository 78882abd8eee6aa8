import { create as parseFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { PageSizes, PDFDocument, rgb } from 'pdf-lib';

export const LEFT_MARGIN = 56;
export const RIGHT_MARGIN = 539;

const COLORS = {
  text: rgb(0.1, 0.12, 0.16),
  muted: rgb(0.4, 0.42, 0.46),
  rule: rgb(0.8, 0.8, 0.8),
};

function readFont(weight) {
  return readFileSync(new URL(`../../../../src/assets/fonts/Inter-${weight}.ttf`, import.meta.url));
}

const FONT_FILES = [readFont('Regular'), readFont('Bold')];

/**
 * Adapts fontkit 2 to pdf-lib, which reads a subset as a stream. pdf-lib's own fork of fontkit
 * drops glyphs from subsets of Inter.
 */
function createFont(bytes) {
  const font = parseFont(bytes);
  const subset = font.createSubset();
  subset.encodeStream = () => Readable.from([subset.encode()]);
  font.createSubset = () => subset;
  return font;
}

/** One A4 page, with `y` measured from the top. The PDF standard fonts lack Polish letters. */
export async function createPdfPage(title) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.registerFontkit({ create: createFont });
  const [regularFont, boldFont] = await Promise.all(
    FONT_FILES.map(file => pdf.embedFont(file, { subset: true, features: { calt: false } })),
  );
  const page = pdf.addPage(PageSizes.A4);

  function drawText(text, { x = LEFT_MARGIN, y, size = 10, isBold, isMuted, isRightAligned }) {
    const font = isBold ? boldFont : regularFont;
    page.drawText(text, {
      x: isRightAligned ? x - font.widthOfTextAtSize(text, size) : x,
      y: page.getHeight() - y,
      font,
      size,
      lineHeight: size * 1.6,
      color: isMuted ? COLORS.muted : COLORS.text,
      ...(!isRightAligned && { maxWidth: RIGHT_MARGIN - x }),
    });
  }

  function drawRule(y, startX = LEFT_MARGIN, endX = RIGHT_MARGIN) {
    const toPoint = x => ({ x, y: page.getHeight() - y });
    page.drawLine({ start: toPoint(startX), end: toPoint(endX), color: COLORS.rule });
  }

  return { drawText, drawRule, save: () => pdf.save() };
}

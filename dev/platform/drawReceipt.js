import { format } from 'date-fns/format';

/** Larger than the downscale limit, as a phone's photo is. */
export const PHOTO_SIZE = { width: 1500, height: 2000 };

const PAPER = { width: 760, height: 1440, padding: 56, toothWidth: 20 };
const LINE_HEIGHT = 56;
const SEPARATOR = { center: '-'.repeat(33) };

function getReceiptLines(issuedAt) {
  return [
    { center: 'PAPIERNIK Sp. z o.o.', isBold: true },
    { center: 'ul. Piotrkowska 112' },
    { center: '90-006 Łódź' },
    { center: 'NIP 725-000-00-00' },
    {},
    { left: format(issuedAt, 'yyyy-MM-dd'), right: 'nr wydr. 48213' },
    { center: 'PARAGON FISKALNY', isBold: true },
    SEPARATOR,
    { left: 'Papier A4 2 x24,99', right: '49,98 A' },
    { left: 'Segregator 3 x11,50', right: '34,50 A' },
    { left: 'Długopis 5 x3,20', right: '16,00 A' },
    { left: 'Koperty C5 1 x22,52', right: '22,52 A' },
    SEPARATOR,
    { left: 'Sprzedaż opod. A', right: '123,00' },
    { left: 'PTU A 23%', right: '23,00' },
    { left: 'SUMA PLN', right: '123,00', isBold: true },
    SEPARATOR,
    { left: 'Karta płatnicza', right: '123,00' },
    { left: 'Kasa 2  Kasjer 07', right: format(issuedAt, 'HH:mm') },
    {},
    { center: 'Dziękujemy i zapraszamy' },
  ];
}

export function drawReceipt(canvas, issuedAt) {
  const context = canvas.getContext('2d');
  context.save();
  drawBackground(context);
  context.translate(PHOTO_SIZE.width / 2, (PHOTO_SIZE.height - PAPER.height) / 2);
  context.rotate(0.025);
  drawPaper(context);
  getReceiptLines(issuedAt).forEach((line, index) => drawLine(context, line, index));
  context.restore();
}

function drawBackground(context) {
  const gradient = context.createLinearGradient(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  gradient.addColorStop(0, '#7A5C42');
  gradient.addColorStop(1, '#3E2D20');
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
}

function drawPaper(context) {
  const left = -PAPER.width / 2;
  context.save();
  context.beginPath();
  context.moveTo(-left, 0);
  context.lineTo(left, 0);
  for (let index = 0; index <= PAPER.width / PAPER.toothWidth; index += 1) {
    context.lineTo(left + index * PAPER.toothWidth, PAPER.height - (index % 2) * 14);
  }
  Object.assign(context, { fillStyle: '#F8F6F0', shadowColor: '#0008', shadowBlur: 50 });
  context.fill();
  context.restore();
}

function drawLine(context, line, index) {
  const textEdge = PAPER.width / 2 - PAPER.padding;
  context.fillStyle = '#2B2B30';
  context.font = line.isBold ? 'bold 42px monospace' : '32px monospace';
  for (const [alignment, x] of Object.entries({ left: -textEdge, center: 0, right: textEdge })) {
    context.textAlign = alignment;
    context.fillText(line[alignment] ?? '', x, 150 + index * LINE_HEIGHT);
  }
}

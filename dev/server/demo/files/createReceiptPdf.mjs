import { createPdfPage, RIGHT_MARGIN } from './createPdfPage.mjs';

export async function createReceiptPdf({ seller, date, amountGross, vatAmount, currency }) {
  const { drawText, drawRule, save } = await createPdfPage(seller);
  drawText(seller, { y: 90, size: 20, isBold: true });
  drawText(`Paragon · ${date}`, { y: 114, isMuted: true });
  drawRule(134);
  for (const [label, amount, y] of [
    ['W tym VAT', vatAmount, 164],
    ['Razem', amountGross, 192],
  ]) {
    drawText(label, { y, size: 14 });
    drawText(`${amount} ${currency}`, {
      x: RIGHT_MARGIN,
      y,
      size: 14,
      isBold: true,
      isRightAligned: true,
    });
  }
  return { fileName: `Paragon ${date}.pdf`, mimeType: 'application/pdf', bytes: await save() };
}

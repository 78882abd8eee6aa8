import { createPdfPage, LEFT_MARGIN, RIGHT_MARGIN } from './createPdfPage.mjs';

export const OWN_COMPANY = {
  name: 'Nowak Meble Sp. z o.o.',
  address: 'ul. Stolarska 12, 62-020 Swarzędz',
  taxId: '7773184626',
};
const SECOND_COLUMN = 310;
const VAT_RATE = 0.23;

const amountFormat = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2 });

function drawHeader(page, sender, heading, docDate) {
  page.drawText(sender.name, { y: 72, size: 16, isBold: true });
  page.drawText(sender.address, { y: 90, isMuted: true });
  page.drawText(docDate, { x: RIGHT_MARGIN, y: 90, isMuted: true, isRightAligned: true });
  page.drawRule(106);
  page.drawText(heading, { y: 152, size: 20, isBold: true });
}

function drawParty(page, label, { name, address, taxId }, x = LEFT_MARGIN) {
  page.drawText(label, { x, y: 196, size: 8, isMuted: true });
  page.drawText(name, { x, y: 214, isBold: true });
  page.drawText(`${address}\nNIP ${taxId}`, { x, y: 230 });
}

function drawSignature(page, name, y, x = LEFT_MARGIN) {
  page.drawRule(y, x, x + 200);
  page.drawText(name, { x, y: y + 16, size: 9, isMuted: true });
}

function drawInvoice(page, invoice) {
  const { company, title, externalNumber, amountGross, currency, docDate, dueDate } = invoice;
  drawHeader(page, company, `VAT invoice ${externalNumber}`, docDate);
  drawParty(page, 'SELLER', company);
  drawParty(page, 'BUYER', OWN_COMPANY, SECOND_COLUMN);

  const gross = Number(amountGross);
  const net = Number((gross / (1 + VAT_RATE)).toFixed(2));
  const columns = [
    ['NET', net, 380],
    ['VAT 23%', Number((gross - net).toFixed(2)), 460],
    ['GROSS', gross, RIGHT_MARGIN],
  ];
  page.drawText('ITEM', { y: 310, size: 8, isMuted: true });
  page.drawText(title, { y: 340 });
  for (const [label, amount, x] of columns) {
    page.drawText(label, { x, y: 310, size: 8, isMuted: true, isRightAligned: true });
    page.drawText(amountFormat.format(amount), { x, y: 340, isRightAligned: true });
  }
  page.drawRule(320);
  page.drawRule(354);

  const total = `Total: ${currency} ${amountFormat.format(gross)}`;
  page.drawText(total, { x: RIGHT_MARGIN, y: 390, size: 15, isBold: true, isRightAligned: true });
  page.drawText(`Payment by bank transfer, due ${dueDate}.`, { y: 440 });
  page.drawText(`Please quote ${externalNumber} in the transfer title.`, { y: 456 });
  drawSignature(page, 'Issued by', 560, SECOND_COLUMN);
}

function drawContract(page, { company, title, description, amountGross, currency, docDate }) {
  drawHeader(page, OWN_COMPANY, `Agreement: ${title}`, docDate);
  drawParty(page, 'BETWEEN', OWN_COMPANY);
  drawParty(page, 'AND', company, SECOND_COLUMN);

  const value = amountGross
    ? `The gross value is ${currency} ${amountFormat.format(amountGross)}.`
    : 'Prices follow the current price list.';
  const clauses = [
    ['Subject', description],
    ['Payment', `${value} Each invoice is payable within 14 days.`],
    ['Termination', 'Either party may terminate this agreement with three months’ written notice.'],
    ['Final provisions', 'Changes require a written annex. The Polish Civil Code applies.'],
  ];
  clauses.forEach(([heading, text], index) => {
    const y = 300 + index * 64;
    page.drawText(`§ ${index + 1}. ${heading}`, { y, isBold: true });
    page.drawText(text, { y: y + 18 });
  });
  drawSignature(page, OWN_COMPANY.name, 640);
  drawSignature(page, company.name, 640, SECOND_COLUMN);
}

function drawLetter(page, { type, company, title, description, docDate, authorName }) {
  const isIncoming = type === 'incoming';
  drawHeader(page, isIncoming ? company : OWN_COMPANY, title, docDate);
  drawParty(page, 'TO', isIncoming ? OWN_COMPANY : company);
  const closing = 'Please contact us if you have any questions.\n \nYours faithfully,';
  page.drawText(`Dear Sir or Madam,\n \n${description}\n \n${closing}`, { y: 300, size: 11 });
  drawSignature(page, isIncoming ? company.name : authorName, 500);
}

function drawMemo(page, { title, description, docDate, authorName }) {
  drawHeader(page, OWN_COMPANY, title, docDate);
  page.drawText(`From: ${authorName}\nTo: all staff`, { y: 196, isMuted: true });
  page.drawText(description, { y: 260, size: 11 });
  drawSignature(page, authorName, 380);
}

const LAYOUTS = {
  invoice: drawInvoice,
  contract: drawContract,
  incoming: drawLetter,
  outgoing: drawLetter,
  internal: drawMemo,
};

/** @param {object} content A document's fields, with `company`, `authorName` and an optional `note`. */
export async function createDocumentPdf(content) {
  const { type, title, externalNumber, note } = content;
  const page = await createPdfPage(title);
  LAYOUTS[type](page, content);
  if (note) page.drawText(note, { y: 720, isBold: true });

  const name = externalNumber?.replace('FV', 'Faktura').replaceAll('/', '-') ?? title;
  const fileName = `${name.replace(':', '')}.pdf`;
  return { fileName, mimeType: 'application/pdf', bytes: await page.save() };
}

import { readKsefInvoice } from '@parafa/domain/ksefInvoice';
import { parseXml } from '@rgrove/parse-xml';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInvoiceXml } from '../support/invoiceXml.js';

const XML = buildInvoiceXml();

function readXml(xml) {
  return readKsefInvoice(Buffer.from(xml), parseXml);
}

function readInvoice(options) {
  return readXml(buildInvoiceXml(options)).invoice;
}

for (const [description, xml] of [
  ['FA(2)', buildInvoiceXml({ version: 2 })],
  ['a BOM', `\uFEFF${XML}`],
  ['CRLF line ends', XML.replaceAll('\n', '\r\n')],
  ['an empty line before the declaration', `\n${XML}`],
  ['namespace prefixes', XML.replace(/<(\/?)(?=\w)/g, '<$1tns:').replace('xmlns', 'xmlns:tns')],
  ['values on lines of their own', XML.replace(/>([^<\s][^<]*)</g, '>\n  $1\n<')],
]) {
  test(`reads the same invoice from a file with ${description}`, () => {
    assert.deepEqual(readXml(xml), { invoice: readInvoice() });
  });
}

test('decodes entities and character references once', () => {
  const { sellerName } = readInvoice({ sellerName: '&#x141;o&#347; &amp; Syn &amp;lt;' });

  assert.equal(sellerName, 'Łoś & Syn &lt;');
});

test('keeps CDATA as text', () => {
  const { sellerName } = readInvoice({ sellerName: 'Lis <![CDATA[& <!DOCTYPE>]]> Syn' });

  assert.equal(sellerName, 'Lis & <!DOCTYPE> Syn');
});

test('keeps a numeric invoice number as text', () => {
  assert.equal(readInvoice({ number: '000120' }).externalNumber, '000120');
});

test('reads the gross total instead of adding it up', () => {
  assert.equal(readInvoice({ total: '1230.01' }).amountGross, '1230.01');
});

test('leaves the VAT converted to PLN out of the VAT total', () => {
  assert.equal(readInvoice().amountVat, '230.00');
});

test('reads a correction with its negative total and the corrected number', () => {
  const content = '<DaneFaKorygowanej><NrFaKorygowanej>FV 1</NrFaKorygowanej></DaneFaKorygowanej>';

  const { kind, amountGross, correctedNumbers } = readInvoice({
    kind: 'KOR',
    total: '-200',
    content,
  });

  assert.deepEqual([kind, amountGross, correctedNumbers], ['correction', '-200.00', ['FV 1']]);
});

test('reads the order lines of an advance invoice', () => {
  const content = '<Zamowienie><ZamowienieWiersz><P_7Z>Stół</P_7Z></ZamowienieWiersz></Zamowienie>';

  const { kind, orderLines } = readInvoice({ kind: 'ZAL', content });

  assert.deepEqual([kind, orderLines[0].description], ['advance', 'Stół']);
});

test('takes the earliest of several due dates', () => {
  const terms = ['2027-03-01', '2027-02-01'].map(
    date => `<TerminPlatnosci><Termin>${date}</Termin></TerminPlatnosci>`,
  );

  assert.equal(
    readInvoice({ payment: `<Platnosc>${terms.join('')}</Platnosc>` }).dueDate,
    '2027-02-01',
  );
});

test('has no due date without payment terms', () => {
  assert.equal(readInvoice({ payment: '' }).dueDate, null);
});

for (const [description, options, field] of [
  ['a date that does not exist', { date: '2027-02-30' }, 'Fa/P_1'],
  ['a missing number', { number: '' }, 'Fa/P_2'],
  ['an unknown kind', { kind: 'XYZ' }, 'Fa/RodzajFaktury'],
]) {
  test(`names the element with ${description}`, () => {
    assert.equal(readXml(buildInvoiceXml(options)).problem.field, field);
  });
}

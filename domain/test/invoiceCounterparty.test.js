import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInvoiceCounterparty } from '../src/invoiceCounterparty.js';

function getCounterpartyName(sellerName, buyerName) {
  return getInvoiceCounterparty({ sellerName, buyerName }, 'Nowak Meble').name;
}

test('takes the seller of a purchase invoice', () => {
  assert.equal(getCounterpartyName('Tartak Żywiec', 'Nowak Meble'), 'Tartak Żywiec');
});

for (const sellerName of [
  'Nowak Meble',
  'Nowak Meble Sp. z o.o.',
  'Nowak Meble S.A.',
  'NOWAK MEBLE SPÓŁKA Z OGRANICZONĄ ODPOWIEDZIALNOŚCIĄ',
]) {
  test(`takes the buyer of an invoice issued by ${sellerName}`, () => {
    assert.equal(getCounterpartyName(sellerName, 'Hotel Bałtyk'), 'Hotel Bałtyk');
  });
}

test("takes a seller whose name only starts with the organisation's", () => {
  assert.equal(getCounterpartyName('Nowak Meble Salon', 'Hotel Bałtyk'), 'Nowak Meble Salon');
});

test("takes the seller when both parties have the organisation's name", () => {
  assert.equal(getCounterpartyName('Nowak Meble S.A.', 'Nowak Meble'), 'Nowak Meble S.A.');
});

test("omits a foreign buyer's tax ID", () => {
  const invoice = { sellerName: 'Nowak Meble', buyerName: 'Holz AG', buyerTaxId: 'DE811128135' };

  assert.equal(getInvoiceCounterparty(invoice, 'Nowak Meble').taxId, null);
});

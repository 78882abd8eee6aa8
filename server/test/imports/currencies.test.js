import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { buildWorkbook, importFile, listFieldValues } from '../support/imports.js';
import { readImportContent } from '../support/readImportContent.js';

const PRICE_HEADER = 'Kod;Nazwa;J.m.;Cena netto;VAT';
const PRICE_LINE = 'A;Deska;szt.;10;23';
const FOREIGN_PRICE_ERRORS = [{ field: 'netPrice', code: 'foreign_currency' }];

for (const currencyText of ['EUR', 'chf', '€', 'korony']) {
  test(`reports a price beside ${currencyText} in the currency column`, async t => {
    const content = `${PRICE_HEADER};Waluta\n${PRICE_LINE};${currencyText}`;

    const { rows } = await readImportContent(t, content, 'products');

    assert.deepEqual(rows[0].errors, FOREIGN_PRICE_ERRORS);
  });
}

for (const currencyText of ['PLN', 'pln', 'zł', 'zl', 'złoty', '']) {
  test(`reads a price beside "${currencyText}" in the currency column`, async t => {
    const content = `${PRICE_HEADER};Currency\n${PRICE_LINE};${currencyText}`;

    const { rows } = await readImportContent(t, content, 'products');

    assert.equal(rows[0].input.netPrice, '10.00');
  });
}

for (const title of ['Waluta:;EUR', 'Cennik 2027, ceny w euro']) {
  test(`reports a price below the title ${title}`, async t => {
    const { rows } = await readImportContent(
      t,
      `${title}\n${PRICE_HEADER}\n${PRICE_LINE}`,
      'products',
    );

    assert.deepEqual(rows[0].errors, FOREIGN_PRICE_ERRORS);
  });
}

test("does not take a company's name in the title for a currency", async t => {
  const content = `Euro-Meble TOP\n${PRICE_HEADER}\n${PRICE_LINE}`;

  assert.deepEqual((await readImportContent(t, content, 'products')).rows[0].errors, []);
});

for (const [description, heading, price] of [
  ['heading', 'Cena netto (EUR)', 10],
  ['heading', 'Cena netto [CHF]', 10],
  ['format', 'Cena netto', { value: 10, numFmt: '#,##0.00 [$€-1]' }],
]) {
  test(`skips a price under "${heading}" whose ${description} names another currency`, async t => {
    const { admin } = await createTeam(t);
    const rows = [
      ['Kod', 'Nazwa', 'J.m.', heading, 'VAT'],
      ['A', 'Deska', 'szt.', price, 23],
    ];

    const { errors } = await importFile(admin, 'products', await buildWorkbook({ Cennik: rows }));

    assert.deepEqual(errors, [{ row: 2, field: 'netPrice', code: 'foreign_currency' }]);
  });
}

test("imports a price whose heading and format name the organisation's currency", async t => {
  const { admin } = await createTeam(t);
  const price = { value: 10, numFmt: '#,##0.00 [$zł-415]' };
  const rows = [
    ['Kod', 'Nazwa', 'J.m.', 'NET (PLN)', 'VAT'],
    ['A', 'Deska', 'szt.', price, 23],
  ];

  await importFile(admin, 'products', await buildWorkbook({ Cennik: rows }));

  assert.deepEqual(await listFieldValues(admin, 'products', ['netPrice']), [['10.00']]);
});

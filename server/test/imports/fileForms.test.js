import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildWorkbook } from '../support/imports.js';
import { readImportContent } from '../support/readImportContent.js';

const CSV_FORMS = {
  commas: 'Nazwa,NIP\nTartak Żywiec,5260250274\n',
  semicolons: 'Nazwa;NIP\nTartak Żywiec;5260250274\n',
  tabs: 'Nazwa\tNIP\nTartak Żywiec\t5260250274\n',
  'a BOM': '\uFEFF"Nazwa";NIP\nTartak Żywiec;5260250274',
  'CRLF line ends': 'Nazwa;NIP\r\nTartak Żywiec;5260250274\r\n',
  'CR line ends': 'Nazwa;NIP\rTartak Żywiec;5260250274\r',
  'mixed line ends': 'Nazwa;NIP\r\nTartak Żywiec;5260250274\n',
  'a sep line': 'sep=|\nNazwa|NIP\nTartak Żywiec|5260250274',
  'English headings in another case and order': 'TAX ID;name\n5260250274;Tartak Żywiec',
  'stray spaces': ' Nazwa  firmy ; NIP\u00A0\n Tartak Żywiec ; "5260250274"',
  'a title above the header':
    'Firma\nStan na 1 stycznia, 2027\nNazwa;NIP\nTartak Żywiec;5260250274',
  'a title as wide as the table': 'Firma;Nowak Meble\nNazwa;NIP\nTartak Żywiec;5260250274',
  'a wide title above another heading for the name':
    'Firma;Nowak Meble\nKontrahent;NIP\nTartak Żywiec;5260250274',
  'a wide title above a row number column':
    'Firma;Nowak Meble;2027\nLp.;Nazwa;NIP\n1;Tartak Żywiec;5260250274',
  'empty rows': '\n;\nNazwa;NIP\n\n;\nTartak Żywiec;5260250274\n;\n\n',
  'a quoted line break': 'Nazwa;NIP\n"Tartak\r\nŻywiec";5260250274',
  'a tax ID kept as text by a formula': 'Nazwa;NIP\nTartak Żywiec;="5260250274"',
};

const WORKBOOK_FORMS = {
  'a tax ID stored as a number': ['Tartak Żywiec', 5260250274],
  'rich text': [
    { richText: [{ text: 'Tartak ' }, { text: 'Żywiec', font: { bold: true } }] },
    '5260250274',
  ],
  'a hyperlink': [{ text: 'Tartak Żywiec', hyperlink: 'https://example.com' }, '5260250274'],
  formulas: [
    { formula: 'C2', result: 'Tartak Żywiec' },
    { formula: 'D2', result: 5260250274 },
  ],
};

const EXPECTED_ROWS = [[{ name: 'Tartak Żywiec', taxId: '5260250274' }, []]];

for (const [form, content] of Object.entries(CSV_FORMS)) {
  test(`reads a CSV file with ${form}`, async t => {
    const { rows } = await readImportContent(t, content);

    assert.deepEqual(
      rows.map(row => [row.input, row.errors]),
      EXPECTED_ROWS,
    );
  });
}

for (const [form, cells] of Object.entries(WORKBOOK_FORMS)) {
  test(`reads a workbook with ${form}`, async t => {
    const { rows } = await readImportContent(
      t,
      await buildWorkbook({ Firmy: [['Nazwa', 'NIP'], cells] }),
    );

    assert.deepEqual(
      rows.map(row => [row.input, row.errors]),
      EXPECTED_ROWS,
    );
  });
}

test('numbers CSV rows as a spreadsheet shows them', async t => {
  const { rows } = await readImportContent(
    t,
    'sep=;\r\nKlienci\r\n\r\nNazwa;Adres\r\nAlfa;"Długa 1\r\nŁódź"\r\n;\r\n\r\nBeta;',
  );

  assert.deepEqual(
    rows.map(({ row }) => row),
    [4, 7],
  );
});

test('numbers workbook rows as a spreadsheet shows them', async t => {
  const content = await buildWorkbook({
    Firmy: [['Klienci'], [], [null, 'Nazwa'], [], [null, 'Alfa']],
  });

  assert.equal((await readImportContent(t, content)).rows[0].row, 5);
});

for (const name of ['Kowalski, Nowak sp.j.', '"Alfa" sp. z o.o.', 'PHU "Alfa"']) {
  test(`keeps the unquoted name ${name}`, async t => {
    const { rows } = await readImportContent(t, `Nazwa\n${name}\n`);

    assert.deepEqual(rows[0].input, { name });
  });
}

test('removes the apostrophe that an export puts before a formula character', async t => {
  const { rows } = await readImportContent(t, "Nazwa;Telefon\n'=Alfa;'+48601234567");

  assert.deepEqual(rows[0].input, { name: '=Alfa', phone: '+48601234567' });
});

for (const [description, field, expected] of [
  ['reads the sheet whose headings match', 'sheetName', 'Firmy'],
  ['names the other sheets that have content', 'ignoredSheetNames', ['Opis']],
]) {
  test(description, async t => {
    const content = await buildWorkbook({
      Opis: [['Lista klientów']],
      Firmy: [['Nazwa'], ['Alfa']],
      Pusty: [],
    });

    const { layout } = await readImportContent(t, content);

    assert.deepEqual(layout[field], expected);
  });
}

for (const [description, heading, cell, field, expected] of [
  ['a percent cell', 'VAT %', { value: 0.07, numFmt: '0%' }, 'vatRate', '7'],
  ['a formula whose result is zero', 'Cena netto', { formula: '1-1', result: 0 }, 'netPrice', '0'],
]) {
  test(`reads ${description}`, async t => {
    const product = {
      Kod: 'A',
      Nazwa: 'Deska',
      'J.m.': 'szt.',
      'Cena netto': 10,
      'VAT %': 23,
      [heading]: cell,
    };
    const content = await buildWorkbook({ Cennik: [Object.keys(product), Object.values(product)] });

    const { rows } = await readImportContent(t, content, 'products');

    assert.equal(rows[0].input[field], expected);
  });
}

for (const [code, cell] of [
  ['date_cell', new Date('2027-01-12')],
  ['cell_error', { formula: 'X1', result: { error: '#REF!' } }],
  ['formula_without_value', { formula: 'X1' }],
]) {
  test(`reports a workbook cell as ${code}`, async t => {
    const { rows } = await readImportContent(
      t,
      await buildWorkbook({ Firmy: [['Nazwa'], [cell]] }),
    );

    assert.deepEqual(rows[0].errors, [{ field: 'name', code }]);
  });
}

for (const [code, line] of [
  ['extra_cells', 'Alfa,Długa 1, Łódź'],
  ['total_row', 'Razem:,12'],
  ['repeated_header', 'Nazwa,Adres'],
]) {
  test(`reports a CSV row as ${code}`, async t => {
    const { rows } = await readImportContent(t, `Nazwa,Adres\n${line}`);

    assert.deepEqual(rows[0].errors, [{ field: null, code }]);
  });
}

for (const lastLine of ['Gamma;3', '"Gamma";3']) {
  test(`names the row of an unclosed quote before the line ${lastLine}`, async t => {
    const { problem } = await readImportContent(t, `Nazwa;NIP\nAlfa;1\n"Beta;2\n${lastLine}\n`);

    assert.deepEqual([problem.code, problem.row], ['csv_quote_not_closed', 3]);
  });
}

test('rejects a workbook with more than 50,000 rows', async t => {
  const content = await buildWorkbook({ Firmy: [['Nazwa'], ...Array(50_100).fill([1])] });

  assert.equal((await readImportContent(t, content)).problem.code, 'too_many_rows');
});

test('rejects a workbook past the size limit once unpacked', async t => {
  const content = Buffer.from(await buildWorkbook({ Firmy: [['Nazwa'], ['Alfa']] }));
  const uncompressedSizeOffset = content.lastIndexOf('PK\x01\x02') + 24;
  content.writeUInt32LE(51 * 1024 * 1024, uncompressedSizeOffset);

  assert.equal((await readImportContent(t, content)).problem.code, 'unpacked_file_too_large');
});

test('rejects a workbook whose entry is larger than it declares', async t => {
  const content = Buffer.from(await buildWorkbook({ Firmy: [['Nazwa'], ['Alfa']] }));
  content.writeUInt32LE(1, content.lastIndexOf('PK\x01\x02') + 24);

  assert.equal((await readImportContent(t, content)).problem.code, 'workbook_damaged');
});

test('keeps the rows above a data row that has more heading words than the header', async t => {
  const file = await readImportContent(
    t,
    'Nazwa;Segment;Kanał\nBeta;Dostawca;List\nAlfa;Klient;Telefon',
  );

  assert.deepEqual(
    file.rows.map(({ row }) => row),
    [2, 3],
  );
});

test('takes a narrower row with a heading word above the header as a title', async t => {
  const file = await readImportContent(
    t,
    'Firma;Nowak Meble\nNazwa;NIP;Adres\nAlfa;5260250274;Kalisz',
  );

  assert.deepEqual(
    file.rows.map(({ row }) => row),
    [3],
  );
});

test('prefers the heading that an export writes to a title with as many heading words', async t => {
  const { layout } = await readImportContent(t, 'Firma;Nowak Meble\nNazwa;Miasto\nAlfa;Kalisz');

  assert.equal(layout.headerRow, 2);
});

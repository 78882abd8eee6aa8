import { MAX_INVOICE_LINE_COUNT, MAX_INVOICE_SIZE_BYTES } from '@parafa/domain/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { countFilesOnDisk } from '../support/files.js';
import { buildInvoiceXml } from '../support/invoiceXml.js';

const XML = buildInvoiceXml();

function postInvoice(client, content) {
  return client.post('/invoices/parse').attach('file', Buffer.from(content), 'faktura.xml');
}

function nestElements(depth) {
  return buildInvoiceXml({ content: '<a>'.repeat(depth) + '</a>'.repeat(depth) });
}

test("responds with the invoice's values", async t => {
  const { employee } = await createTeam(t);

  const { body } = await postInvoice(employee, XML).expect(200);

  assert.deepEqual(body, {
    ...body,
    sellerTaxId: '5537993084',
    sellerName: 'Tartak Żywiec',
    externalNumber: 'FV 12/01/27',
    docDate: '2027-01-08',
    amountGross: '1230.00',
    currency: 'EUR',
    dueDate: '2027-01-22',
  });
});

test('stores nothing of a parsed invoice', async t => {
  const { server, employee } = await createTeam(t);

  await postInvoice(employee, XML).expect(200);

  assert.equal(await countFilesOnDisk(server), 0);
});

test('names the element that holds an invalid value', async t => {
  const { employee } = await createTeam(t);

  const response = await postInvoice(employee, buildInvoiceXml({ total: '1,230' }));

  assertFieldError(response, 'Fa/P_15', 'invoice_invalid');
});

for (const [description, content, status, code] of [
  ['a PDF', Buffer.from('%PDF-1.7\n%\xe2\xe3', 'latin1'), 415, 'not_xml'],
  ['an empty file', '', 415, 'not_xml'],
  [
    'a single-byte encoding',
    Buffer.from(buildInvoiceXml({ number: 'ó' }), 'latin1'),
    422,
    'xml_not_utf8',
  ],
  ['UTF-16', Buffer.from(`\uFEFF${XML}`, 'utf16le'), 422, 'xml_not_utf8'],
  ['a truncated file', XML.slice(0, -40), 422, 'xml_malformed'],
  ['a DOCTYPE', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 422, 'xml_has_doctype'],
  ['50 levels of elements', nestElements(50), 422, 'xml_too_deep'],
  ['200,000 levels of elements', nestElements(200_000), 422, 'xml_too_deep'],
  ['XML of another kind', '<Order><Id>1</Id></Order>', 422, 'not_invoice'],
  ['an FA(1) invoice', buildInvoiceXml({ version: 1 }), 422, 'invoice_version_unsupported'],
  [
    'too many lines',
    buildInvoiceXml({ content: '<FaWiersz/>'.repeat(MAX_INVOICE_LINE_COUNT + 1) }),
    422,
    'invoice_invalid',
  ],
  ['an oversized file', XML.padEnd(MAX_INVOICE_SIZE_BYTES + 1), 413, 'file_too_large'],
]) {
  test(`rejects ${description} with ${code} and leaves no file`, async t => {
    const { server, employee } = await createTeam(t);

    const response = await postInvoice(employee, content);

    assertProblem(response, status, code);
    assert.equal(await countFilesOnDisk(server), 0);
  });
}

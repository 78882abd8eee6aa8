import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PDFDocument } from 'pdf-lib';

import { findText } from './support/findText.mjs';
import { pressButton } from './support/pressButton.mjs';
import { signIn } from './support/signIn.mjs';
import { startPreview } from './support/startPreview.mjs';
import { EMPTY_WORKSPACE, getTestLogin } from '../dev/server/testLogins.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview?.stop());

async function openSignedInPhone(t, personKey) {
  const phone = await preview.openPhone();
  t.after(() => phone.context.close());
  await signIn(phone, getTestLogin(personKey, EMPTY_WORKSPACE));
  return phone;
}

async function createPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Faktura');
  return { name: 'Zażółć.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

async function registerInvoiceWithWorkflow(page, title) {
  await pressButton(page, 'Document');
  await pressButton(page, /Add attachment/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a file/);
  await (await fileChooser).setFiles(await createPdf());
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pressButton(page, /^Workflow/);
  await page.getByRole('radio', { name: /Purchase invoice/ }).click();
  await pressButton(page, 'Save and register');
}

test('an invoice is registered and reaches the approver, who approves it', async t => {
  const employee = await openSignedInPhone(t, 'employee');
  const approver = await openSignedInPhone(t, 'approver');

  await registerInvoiceWithWorkflow(employee.page, 'Oak boards');
  await findText(employee.page, /^INV\/\d{4}\/1$/).waitFor();
  await findText(approver.page, /Oak boards/).click();
  await findText(approver.page, 'Zażółć.pdf').waitFor();
  await pressButton(approver.page, 'Approve');

  await findText(employee.page, /Marta Zielińska · approved/).waitFor();
  assert.deepEqual([...employee.errors, ...approver.errors], []);
});

test('an invoice registered offline gets its number after reconnecting', async t => {
  const { page, context, errors } = await openSignedInPhone(t, 'employee');
  await findText(page, 'Pending approvals').waitFor();
  await context.setOffline(true);

  await registerInvoiceWithWorkflow(page, 'Walnut veneer');
  await findText(page, 'pending number').waitFor();
  await context.setOffline(false);

  await findText(page, /^INV\/\d{4}\/\d+$/).waitFor();
  assert.deepEqual(errors, []);
});

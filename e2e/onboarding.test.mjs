import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findText } from './support/findText.mjs';
import { pressButton } from './support/pressButton.mjs';
import { signIn } from './support/signIn.mjs';
import { startEmptyServer } from './support/startEmptyServer.mjs';
import { startPreview } from './support/startPreview.mjs';

const WORKSPACE = 'tartak-lis';
const ADMIN_EMAIL = 'ewa@tartak-lis.example';
const EMPLOYEE_EMAIL = 'piotr@tartak-lis.example';
const PASSWORD = 'a long enough password';

function createOrganisation(server) {
  return server.runCommand([
    'create-organisation',
    `--workspace=${WORKSPACE}`,
    '--name=Tartak Lis',
    `--admin-email=${ADMIN_EMAIL}`,
    '--admin-name=Ewa Król',
    '--language=en',
  ]);
}

/** Sets a password at the link in `message`, then signs in with what the hosted page says to type. */
async function activateAndSignIn(preview, message) {
  const phone = await preview.openPhone();
  const hostedPage = await phone.context.newPage();
  await hostedPage.goto(/http\S+/.exec(message)[0]);
  await hostedPage.locator('input[name="password"]').fill(PASSWORD);
  await hostedPage.locator('button[type="submit"]').click();
  await hostedPage.locator('dl').waitFor();
  const [address, email] = await hostedPage.locator('dd').allTextContents();
  await hostedPage.close();

  // An address without a scheme means https, and this server has no certificate.
  await signIn(phone, { workspace: address.replace('@', '@http://'), email, password: PASSWORD });
  return phone;
}

/** Returns the text that the app hands to the share sheet, which the preview shows in a prompt. */
async function inviteEmployee(page) {
  await pressButton(page, /Add people/);
  await pressButton(page, 'Add a person');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Piotr Lis');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMPLOYEE_EMAIL);
  await pressButton(page, 'Save');

  const [message] = await Promise.all([
    page.waitForEvent('dialog').then(async dialog => {
      await dialog.dismiss();
      return dialog.defaultValue();
    }),
    pressButton(page, 'Share activation link'),
  ]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return message;
}

async function registerInvoice(page) {
  await pressButton(page, 'Document');
  await page.getByRole('textbox', { name: 'Title' }).fill('Saw blades');
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pressButton(page, /^Workflow/);
  await page.getByRole('radio', { name: /Purchase invoice/ }).click();
  await pressButton(page, 'Save and register');
}

test("a new organisation gets from create-organisation to an employee's approved document", async t => {
  const preview = await startPreview({ startServer: startEmptyServer });
  t.after(preview.stop);
  const admin = await activateAndSignIn(preview, await createOrganisation(preview.server));
  const employee = await activateAndSignIn(preview, await inviteEmployee(admin.page));

  await registerInvoice(employee.page);
  await findText(admin.page, /Saw blades/).click();
  await pressButton(admin.page, 'Approve');
  await findText(employee.page, /Ewa Król · approved/).waitFor();
  // A second press of Approve this soon would count as a double tap.
  await findText(admin.page, 'Approve with a comment').click();
  await pressButton(admin.page.getByRole('dialog').last(), 'Approve');

  await findText(employee.page, /^Approved$/).waitFor();
  assert.deepEqual([...admin.errors, ...employee.errors], []);
});

import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderApp, renderSignedInApp } from '../../../test/app/renderApp';
import {
  createClaim,
  listClaims,
  runClaimCommand,
  submitClaim,
} from '../../../test/server/fixtures/claims';
import { PDF_BYTES } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openDraft(lineFields) {
  const { employee } = await server.createTeam();
  const claim = await createClaim(employee, lineFields);
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('ClaimDetail', { id: claim.id });
  return { ...app, employee };
}

async function saveLine() {
  await pressControl('Save line');
  await waitFor(() => expect(screen.queryByText('Save line')).not.toBeOnTheScreen());
}

async function addLine(amountText) {
  await pressControl('Add line');
  await fillField('Gross amount', amountText);
  await pressControl('Meals', 'radio');
  await saveLine();
}

function expectClaims(user, claims) {
  return waitFor(async () => expect(await listClaims(user)).toMatchObject(claims));
}

test('acceptance check 6: blocks submitting a 150.00 PLN line without a receipt', async () => {
  const { employee } = await openDraft([{ amountGross: '150.00' }]);

  await pressControl('Submit');

  expect(
    await screen.findByText(/^The PLN\s150.00 line needs a receipt before you can submit/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/A receipt is required over PLN\s100.00/)).toBeOnTheScreen();
  expect(screen.getByText('Draft · 1 line')).toBeOnTheScreen();
  await expectClaims(employee, [{ status: 'draft' }]);
});

test('acceptance check 10: offers the file picker and a settings hint when the camera is denied', async () => {
  const { platform } = await openDraft([{ amountGross: '150.00' }]);
  platform.camera.setPermission(false);

  await pressControl('Add receipt');

  expect(await screen.findByText(/You can allow it in your phone’s settings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
});

test.each([
  ['scan.png', 'image/png', 'image/jpeg'],
  ['Faktura.pdf', 'application/pdf', 'application/pdf'],
])('attaches the file %s (%s) as %s', async (fileName, mimeType, expectedMimeType) => {
  const { platform, employee } = await openDraft([{ amountGross: '150.00' }]);
  platform.camera.setPermission(false);
  platform.pickers.setNextFiles([
    platform.files.createCacheFile({ fileName, mimeType, bytes: PDF_BYTES }),
  ]);

  await pressControl('Add receipt');
  await pressControl(/Choose a file/);

  await expectClaims(employee, [{ lines: [{ receipt: { mimeType: expectedMimeType } }] }]);
});

test('submits an offline claim once when the first response is lost', async () => {
  const { employee } = await server.createTeam();
  const { navigateTo, setOnline } = await renderSignedInApp(server, employee);
  await setOnline(false);
  navigateTo('ClaimForm');
  await fillField('Title', 'Trade fair');
  await pressControl('Create claim');
  for (const amountText of ['40', '60,50', '10.00']) await addLine(amountText);
  await pressControl('Submit');
  await screen.findByText('Submitted · 3 lines');
  await server.addFault({ type: 'drop', method: 'POST', pathPrefix: '/expenses' });

  await setOnline(true);

  await expectClaims(employee, [
    { status: 'submitted', totalGross: '110.50', lines: [{}, {}, {}] },
  ]);
});

test('keeps a notice on a claim whose line was refused', async () => {
  const { setOnline } = await openDraft([{}]);
  await setOnline(false);
  await addLine('5');
  await server.addFault({ method: 'POST', pathPrefix: '/expenses', status: 422 });

  await setOnline(true);

  // One is the toast, which disappears.
  await waitFor(() => expect(screen.getAllByText(/wasn’t saved$/)).toHaveLength(2));
});

test('puts a receipt into a draft claim in five taps from Home', async () => {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);

  await pressControl('Receipt');
  await pressControl('Take the photo');
  await pressControl('Use photo');
  await screen.findByText(/^IMG_/);
  await fillField('Gross amount', '150');
  await pressControl('Fuel', 'radio');
  await pressControl('Save line');

  await expectClaims(employee, [
    { status: 'draft', lines: [{ amountGross: '150.00', receiptKey: expect.any(String) }] },
  ]);
});

test('uploads a receipt from Home once, after a restart with an emptied cache directory', async () => {
  const { employee } = await server.createTeam();
  const { platform, setOnline } = await renderSignedInApp(server, employee);
  await setOnline(false);
  await pressControl('Receipt');
  await pressControl('Take the photo');
  await pressControl('Use photo');
  await screen.findByText(/^IMG_/);
  await fillField('Gross amount', '1 234,56');
  await pressControl('Fuel', 'radio');
  await saveLine();
  const photoBytes = Buffer.from(platform.files.readBytes(platform.images.downscaledFiles[0].uri));
  screen.unmount();
  platform.files.purgeCache();

  await renderApp(platform).setOnline(true);

  await expectClaims(employee, [{ status: 'draft', totalGross: '1234.56' }]);
  const [{ lines }] = await listClaims(employee);
  expect(Buffer.from(await employee.api.downloadFile(lines[0].receiptKey))).toEqual(photoBytes);
  expect((await server.listRequests()).filter(({ path }) => path === '/files')).toHaveLength(1);
});

test('adds a line without a given claim to the newest draft', async () => {
  const { employee, navigateTo } = await openDraft([{}]);
  navigateTo('ClaimLineForm');
  await fillField('Gross amount', '5');

  await saveLine();

  await expectClaims(employee, [{ lines: [{}, {}] }]);
});

test("preselects the last line's category", async () => {
  await openDraft([{}]);

  await pressControl('Add line');

  expect(await screen.findByRole('radio', { name: 'Meals' })).toBeChecked();
});

test('shows a field error for the ambiguous amount 1,234', async () => {
  await openDraft([{}]);
  await pressControl('Add line');
  await fillField('Gross amount', '1,234');

  await pressControl('Save line');

  expect(await screen.findByText('Enter an amount such as 1234.50.')).toBeOnTheScreen();
});

test('recalculates the VAT at the chosen percentage when the gross amount changes', async () => {
  await openDraft([]);
  await pressControl('Add line');
  await pressControl('23%', 'radio');

  await fillField('Gross amount', '123');

  await waitFor(() => expect(screen.getByLabelText('VAT amount')).toHaveDisplayValue('23.00'));
});

test('converts a line in a foreign currency at the typed rate', async () => {
  const { employee } = await openDraft([
    { amountGross: '10.10', currency: 'EUR', exchangeRate: '4' },
  ]);
  await pressControl(/Meals/);
  await fillField('Exchange rate', '4,25');

  await saveLine();

  await expectClaims(employee, [{ totalGross: '42.93' }]);
});

test('clears the exchange rate when the currency changes', async () => {
  await openDraft([{ currency: 'EUR', exchangeRate: '4.25' }]);
  await pressControl(/Meals/);
  await pressControl(/^Currency/);

  await pressControl('CZK', 'radio');

  await waitFor(() => expect(screen.getByLabelText('Exchange rate')).toHaveDisplayValue(''));
});

test("saves mileage at the vehicle's rate", async () => {
  const { employee } = await openDraft([]);
  await pressControl('Add line');
  await pressControl('Mileage', 'tab');
  await fillField('Route', 'Poznań – Konin');
  await fillField('Distance', '139');
  await pressControl(/^Vehicle/);
  await pressControl(/Car over 900/, 'radio');
  await screen.findByText(/This line adds PLN\s159.85/);

  await saveLine();

  await expectClaims(employee, [{ totalGross: '159.85', lines: [{ ratePerKm: '1.15' }] }]);
});

test('chooses Travel for a first mileage line', async () => {
  await openDraft([]);
  await pressControl('Add line');

  await pressControl('Mileage', 'tab');

  expect(await screen.findByRole('radio', { name: 'Travel' })).toBeChecked();
});

test('deletes a line after confirmation', async () => {
  const { employee } = await openDraft([{}]);
  await pressControl(/Meals/);
  await pressControl('Delete line');

  await pressControl('Delete');

  await expectClaims(employee, [{ totalGross: '0.00', lines: [] }]);
});

test('shows the earlier reason after a resubmission', async () => {
  const { employee, approver } = await server.createTeam();
  const claim = await runClaimCommand(approver, await submitClaim(employee), 'reject', {
    reason: 'Wrong date',
  });
  const { navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('ClaimDetail', { id: claim.id });

  await pressControl('Submit again');

  expect(await screen.findByText(`Earlier reason, from ${approver.displayName}`)).toBeOnTheScreen();
  await expectClaims(employee, [{ status: 'submitted' }]);
});

test("opens only the drafts from Home's counter", async () => {
  const { employee } = await server.createTeam();
  await createClaim(employee, [], { title: 'Open trip' });
  await submitClaim(employee, [{}], { title: 'Sent trip' });
  await renderSignedInApp(server, employee);

  await pressControl('Draft expenses: 1');

  expect(await screen.findByText('Open trip')).toBeOnTheScreen();
  expect(screen.queryByText('Sent trip')).not.toBeOnTheScreen();
});

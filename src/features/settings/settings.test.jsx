import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp, waitForTabs } from '../../../test/app/renderApp';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { COLOR_SCHEMES } from '../../theme/colors';

const server = setUpTestServer();

async function openSettings() {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);
  await openTab('More');
  await pressControl(/^Settings/);
}

/** Leaves the app offline in Settings, with one pending change to a document's title. */
async function queueTitleEdit() {
  const team = await server.createTeam();
  const document = await createRegisteredDocument(team.employee, { title: 'Oak boards' });
  const app = await renderSignedInApp(server, team.employee);
  await app.setOnline(false);
  app.navigateTo('DocumentForm', { id: document.id });
  await fillField('Title', 'Ash boards');
  await pressControl('Save');
  await screen.findAllByRole('tab', { name: 'More' });
  app.navigateTo('Settings');
  await screen.findByText(/^1 pending change/);
  return { ...app, ...team, document };
}

async function overwriteTitleEdit() {
  const { admin, document, setOnline } = await queueTitleEdit();
  await admin.api.patch(`/documents/${document.id}`, {
    title: 'Pine boards',
    baseUpdatedAt: document.updatedAt,
  });
  await setOnline(true);
  await screen.findByText('Not everything was saved');
}

async function flagTitleEdit() {
  const { setOnline } = await queueTitleEdit();
  await server.addFault({ method: 'PATCH', status: 500, count: null });
  await setOnline(true);
  // Each press skips the backoff, whose own timer can also cause an attempt.
  for (;;) {
    const syncButton = await screen.findByRole('button', { name: 'Sync now', disabled: false });
    if (screen.queryByText('5 failed attempts')) return;
    fireEvent.press(syncButton);
  }
}

test('lists a pending change while offline', async () => {
  await queueTitleEdit();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Document edit')).toBeOnTheScreen();
});

test('describes an overwritten change', async () => {
  await overwriteTitleEdit();

  expect(screen.getAllByText('Your change to Ash boards was overwritten')).not.toEqual([]);
  expect(screen.getByText('Ewa Król changed it first.')).toBeOnTheScreen();
  expect(screen.getByText('Title: Ash boards')).toBeOnTheScreen();
});

test('opens the record of an overwritten change', async () => {
  await overwriteTitleEdit();

  await pressControl('Open record');

  expect(await screen.findByText('Pine boards')).toBeOnTheScreen();
});

test('reopens the form with the input of an overwritten change', async () => {
  await overwriteTitleEdit();

  await pressControl('Edit my version');

  expect(await screen.findByDisplayValue('Ash boards')).toBeOnTheScreen();
});

test('sends a change flagged after 5 failed attempts on request', async () => {
  await flagTitleEdit();
  await server.clearFaults();

  await pressControl('Try again');

  expect(await screen.findByText('All up to date')).toBeOnTheScreen();
});

test('discards a flagged change after a confirmation', async () => {
  await flagTitleEdit();

  await pressControl('Discard');
  await pressControl('Discard change');

  expect(await screen.findByText(/^No pending changes/)).toBeOnTheScreen();
});

test('announces a failed change in More', async () => {
  await overwriteTitleEdit();

  await pressControl('Back');
  await openTab('More');

  expect(await screen.findByText('1 change needs your attention')).toBeOnTheScreen();
});

test('keeps a pending change through sign-out', async () => {
  const { employee, document, platform, navigateTo, setOnline } = await queueTitleEdit();
  await pressControl('Sign out');
  await screen.findByText(/^1 change is still waiting\. It will be kept/);
  await pressControl('Yes, sign out');
  await fillField('Company workspace', employee.workspace);
  await setOnline(true);
  platform.authSession.setCredentials(employee);

  await pressControl('Sign in');
  await waitForTabs();
  navigateTo('Settings');

  await screen.findByText('All up to date');
  expect(await employee.api.get(`/documents/${document.id}`)).toMatchObject({
    title: 'Ash boards',
  });
});

test('switches the language to Polish', async () => {
  await openSettings();

  await pressControl('Language, English');
  await pressControl('Polski', 'radio');

  expect(await screen.findByRole('button', { name: 'Język, Polski' })).toBeOnTheScreen();
});

test('switches to the dark appearance', async () => {
  await openSettings();

  await pressControl('Appearance, System');
  await pressControl(/Dark/, 'radio');

  await screen.findByRole('button', { name: 'Appearance, Dark' });
  expect(screen.getByText('Appearance')).toHaveStyle({ color: COLOR_SCHEMES.dark.text });
});

test('says that the server is unreachable after a failed pull', async () => {
  await openSettings();
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });

  await pressControl('Sync now');

  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen();
});

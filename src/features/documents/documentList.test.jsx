import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createDraft, createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { createTemplate, startProcess } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openDocuments(user) {
  const app = await renderSignedInApp(server, user);
  await openTab('Documents');
  return app;
}

/** The fault stops every pull, so a record created afterwards reaches the phone only by a list request. */
function failPulls() {
  return server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });
}

function getListProps() {
  return screen.UNSAFE_getByType(FlashList).props;
}

async function enterSearchQuery(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Title, number or company'), text);
}

test('acceptance check 1: a new organisation shows "No documents yet" and an Add button', async () => {
  const { employee } = await server.createTeam();

  await openDocuments(employee);

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});

test('search ignores Polish diacritics', async () => {
  const { employee } = await server.createTeam();
  await createRegisteredDocument(employee, { title: 'Lease in Łódź' });
  await createRegisteredDocument(employee, { title: 'Oak boards' });
  await openDocuments(employee);
  await screen.findByText('Oak boards');

  await enterSearchQuery('lodz');

  await waitFor(() => expect(screen.queryByText('Oak boards')).not.toBeOnTheScreen());
  expect(screen.getByText('Lease in Łódź')).toBeOnTheScreen();
});

test.each([
  ['Type', 'Contract'],
  ['Status', 'Draft'],
])('the %s filter lists only the documents that match %s', async (filterName, optionName) => {
  const { employee } = await server.createTeam();
  await createDraft(employee, { title: 'Warehouse lease', type: 'contract' });
  await createRegisteredDocument(employee, { title: 'Oak boards', type: 'invoice' });
  await openDocuments(employee);
  await screen.findByText('Oak boards');

  await pressControl(filterName);
  await pressControl(optionName, 'checkbox');
  await pressControl('Done');

  await waitFor(() => expect(screen.queryByText('Oak boards')).not.toBeOnTheScreen());
  expect(await screen.findByText('Warehouse lease')).toBeOnTheScreen();
});

test('an archived document is listed only on request', async () => {
  const { employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { title: 'Old lease' });
  await employee.api.post(`/documents/${document.id}/archive`);
  await openDocuments(employee);

  await pressControl('Show archived');

  expect(await screen.findByText('Old lease')).toBeOnTheScreen();
});

test('the awaitingMe route param replaces the search with the documents at my step', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { title: 'Oak boards' });
  await createRegisteredDocument(employee, { title: 'Courier services' });
  await startProcess(employee, { template: await createTemplate(admin), document });
  const app = await openDocuments(approver);
  await enterSearchQuery('courier');

  app.navigateTo('Tabs', { screen: 'Documents', params: { filter: 'awaitingMe' } });

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('Courier services')).not.toBeOnTheScreen();
});

test('the end of the list loads documents beyond the first page', async () => {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);
  await failPulls();
  const documentCount = 51;
  await Promise.all(
    Array.from({ length: documentCount }, () => createRegisteredDocument(employee)),
  );
  const countRows = () => getListProps().data.filter(entry => entry.type === 'row').length;
  await openTab('Documents');
  await waitFor(() => expect(countRows()).toBe(documentCount - 1));

  await waitFor(() => {
    getListProps().onEndReached();
    expect(countRows()).toBe(documentCount);
  });
});

test('pull to refresh syncs at once', async () => {
  const { employee } = await server.createTeam();
  await openDocuments(employee);
  await screen.findByText('No documents yet');
  await server.clearRequests();

  await getListProps().refreshControl.props.onRefresh();

  expect(await server.listRequests()).toContainEqual(
    expect.objectContaining({ path: expect.stringMatching(/^\/sync/) }),
  );
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createTemplate, startProcess } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openEditor(admin, template) {
  const app = await renderSignedInApp(server, admin);
  app.navigateTo('TemplateForm', { id: template?.id });
  await screen.findByText('Steps');
  return app;
}

async function getStepNames(admin, template) {
  return (await admin.api.get(`/templates/${template.id}`)).steps.map(step => step.name);
}

test('lists templates under their categories', async () => {
  const { admin } = await server.createTeam();
  await createTemplate(admin, { name: 'Leave request', category: 'custom' });
  const app = await renderSignedInApp(server, admin);

  app.navigateTo('Templates');

  await screen.findByText('Leave request');
  const texts = screen.getAllByText(/^(Sales|Offer or contract approval|Custom|Leave request)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Sales',
    'Offer or contract approval',
    'Custom',
    'Leave request',
  ]);
});

test('sends a template that was created offline', async () => {
  const { admin } = await server.createTeam();
  const app = await openEditor(admin);
  await app.setOnline(false);
  await fillField('Name', 'Leave request');
  await pressControl('Add step');
  await fillField('Step name', 'Approve the leave');
  await fillField('Due in days', '5');
  await pressControl('Done');
  await screen.findByText(/5 days/);
  await pressControl('Save');

  await app.setOnline(true);

  await waitFor(async () =>
    expect((await admin.api.get('/templates', { q: 'leave' })).items).toMatchObject([
      { steps: [{ name: 'Approve the leave', assigneeRole: 'approver', dueDays: 5 }] },
    ]),
  );
});

test('asks for a step in a template without any', async () => {
  const { admin } = await server.createTeam();
  await openEditor(admin);

  await pressControl('Save');

  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
});

test('rejects due days that are not a whole number', async () => {
  const { admin } = await server.createTeam();
  await openEditor(admin, await createTemplate(admin));
  await pressControl(/Approve the cost/);

  await fillField('Due in days', '1,5');
  await pressControl('Done');

  expect(await screen.findByText('Enter a number of days from 0 to 365.')).toBeOnTheScreen();
});

test('shows who each step would go to', async () => {
  const { admin, approver } = await server.createTeam();

  await openEditor(admin, await createTemplate(admin));

  expect(screen.getByText(`Manager, or else ${approver.displayName} · 2 days`)).toBeOnTheScreen();
  expect(screen.getByText(`${admin.displayName} · 2 days`)).toBeOnTheScreen();
});

test('saves the order after a drag', async () => {
  const { admin } = await server.createTeam();
  const template = await createTemplate(admin);
  await openEditor(admin, template);
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;

  await act(() => onDragEnd({ data: [...data].reverse(), from: 0, to: 1 }));
  await pressControl('Save');

  await waitFor(async () =>
    expect(await getStepNames(admin, template)).toEqual([
      'Approve the payment',
      'Approve the cost',
    ]),
  );
});

test('saves the order after the "Move up" accessibility action', async () => {
  const { admin } = await server.createTeam();
  const template = await createTemplate(admin);
  await openEditor(admin, template);

  fireEvent(screen.getByRole('button', { name: /Approve the payment/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressControl('Save');

  await waitFor(async () =>
    expect(await getStepNames(admin, template)).toEqual([
      'Approve the payment',
      'Approve the cost',
    ]),
  );
});

const THRESHOLD_STEPS = [
  { name: 'Approve the cost', assigneeRole: 'approver' },
  { name: 'Board approval', assigneeRole: 'admin', minAmount: '20000.00' },
];

test('saves a threshold typed with a space and a comma', async () => {
  const { admin } = await server.createTeam();
  const template = await createTemplate(admin);
  await openEditor(admin, template);
  await pressControl(/Approve the payment/);

  await fillField('Only from amount', '20 000,5');
  await pressControl('Done');
  await screen.findByText('From PLN 20,000.50');
  await pressControl('Save');

  await waitFor(async () =>
    expect((await admin.api.get(`/templates/${template.id}`)).steps[1].minAmount).toBe('20000.50'),
  );
});

test('shows an error on a step with a threshold that is dragged to the first position', async () => {
  const { admin } = await server.createTeam();
  await openEditor(admin, await createTemplate(admin, { steps: THRESHOLD_STEPS }));
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;

  await act(() => onDragEnd({ data: [...data].reverse(), from: 1, to: 0 }));

  expect(await screen.findByText(/The first step always applies/)).toBeOnTheScreen();
});

test('moves a used template to the archive instead of deleting it', async () => {
  const { admin, employee } = await server.createTeam();
  const template = await createTemplate(admin);
  await startProcess(employee, { template });
  const app = await renderSignedInApp(server, admin);
  app.navigateTo('Templates');
  await pressControl(/Two-step approval/);

  await pressControl('Delete template');
  await pressControl('Delete');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

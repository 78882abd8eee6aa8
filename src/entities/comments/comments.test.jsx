import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createComment, createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

/** `createComments(team, document)` adds the comments that exist beforehand. */
async function openThread(createComments = () => {}) {
  const team = await server.createTeam();
  const document = await createRegisteredDocument(team.employee);
  await createComments(team, document);
  const app = await renderSignedInApp(server, team.employee);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl(/^Comments/, 'tab');

  async function listServerBodies() {
    const { items } = await team.employee.api.get('/comments', { targetId: document.id });
    return items.map(comment => comment.body);
  }
  return { ...app, team, listServerBodies };
}

const createOwnComment = ({ employee }, document) => createComment(employee, document);

test('shows an offline comment as pending, and sends it on reconnect', async () => {
  const { setOnline, listServerBodies } = await openThread();
  await setOnline(false);
  await pressControl('Add a comment');
  await fillField('Comment', 'Two boards are cracked.');
  await pressControl('Send');
  await screen.findByText('Pending');

  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await listServerBodies()).toEqual(['Two boards are cracked.']);
});

test('edits the user’s own comment', async () => {
  const { listServerBodies } = await openThread(createOwnComment);

  await pressControl('Edit or delete your comment');
  await pressControl(/Edit comment/);
  await fillField('Comment', 'The amount is too high.');
  await pressControl('Save');

  await waitFor(async () => expect(await listServerBodies()).toEqual(['The amount is too high.']));
});

test('deletes the user’s own comment after a confirmation', async () => {
  const { listServerBodies } = await openThread(createOwnComment);

  await pressControl('Edit or delete your comment');
  await pressControl(/Delete comment/);
  await pressControl('Delete');

  await waitFor(async () => expect(await listServerBodies()).toEqual([]));
});

test('offers no menu on another user’s comment', async () => {
  await openThread(({ admin }, document) => createComment(admin, document, 'Please check.'));

  await screen.findByText('Please check.');

  expect(
    screen.queryByRole('button', { name: 'Edit or delete your comment' }),
  ).not.toBeOnTheScreen();
});

test('keeps typed text when the user declines to discard it', async () => {
  await openThread();
  await pressControl('Add a comment');
  await fillField('Comment', 'Half a sentence');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

async function typeMention(text, name) {
  await pressControl('Add a comment');
  await fillField('Comment', text);
  await pressControl(name);
}

test('offers to share the document with a mentioned user, who is then notified', async () => {
  const { team } = await openThread();
  await typeMention('Ask @', team.colleague.displayName);

  await pressControl('Send');
  await pressControl('Share');

  await waitFor(async () => {
    const { items } = await team.colleague.api.get('/notifications');
    expect(items.map(({ kind }) => kind)).toContain('mention');
  });
});

test('says that a mentioned user who cannot open a task will not be notified', async () => {
  const { employee, colleague } = await server.createTeam();
  const task = await createTask(employee);
  const { navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('TaskDetail', { id: task.id });

  await typeMention('@', colleague.displayName);

  expect(await screen.findByText(/won’t be notified/)).toBeOnTheScreen();
});

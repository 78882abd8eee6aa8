import { findFailedSaveRoute, findPendingSaveRoute } from './saveRoutes';
import { buildCommentDeletion, prepareCommentSave } from '../../entities/comments/commentSaves';
import { buildCreate, buildDelete } from '../../sync/changes';

const TARGET = { targetType: 'document', targetId: 'document-1' };
const TARGET_ROUTE = ['DocumentDetail', { id: 'document-1' }];

function findRejectedRoute({ changes }, code = 'forbidden') {
  return findFailedSaveRoute({ changes, problem: { code } });
}

test('leads from a new comment to its target', () => {
  const save = prepareCommentSave(
    { body: 'Agreed.', mentionedUserIds: [] },
    { id: 'comment-1', ...TARGET },
  );

  expect(findRejectedRoute(save)).toEqual(TARGET_ROUTE);
});

test('leads from a comment’s deletion to its target', () => {
  expect(findRejectedRoute(buildCommentDeletion({ id: 'comment-1', ...TARGET }))).toEqual(
    TARGET_ROUTE,
  );
});

test('has no route for a record that was never created', () => {
  expect(findRejectedRoute({ changes: [buildCreate('document', 'document-1', {})] })).toBeNull();
});

test('has no route for a record that the server did not find', () => {
  const changes = [buildDelete('document', { id: 'document-1' })];

  expect(findRejectedRoute({ changes }, 'not_found')).toBeNull();
});

test('leads from a pending creation to the new record', () => {
  const changes = [buildCreate('document', 'document-1', {})];

  expect(findPendingSaveRoute({ changes })).toEqual(TARGET_ROUTE);
});

test('has no route for a record whose deletion is pending', () => {
  const changes = [buildDelete('document', { id: 'document-1' })];

  expect(findPendingSaveRoute({ changes })).toBeNull();
});

import { findFailedRecordRoute } from './findFailedRecordRoute';
import { buildCommentDeletion, prepareCommentSave } from '../../entities/comments/commentSaves';
import { buildCreate } from '../../sync/changes';

const TARGET = { targetType: 'document', targetId: 'document-1' };
const TARGET_ROUTE = ['DocumentDetail', { id: 'document-1' }];

test('leads from a new comment to its target', () => {
  const save = prepareCommentSave(
    { body: 'Agreed.', mentionedUserIds: [] },
    { id: 'comment-1', ...TARGET },
  );

  expect(findFailedRecordRoute(save)).toEqual(TARGET_ROUTE);
});

test('leads from a comment’s deletion to its target', () => {
  expect(findFailedRecordRoute(buildCommentDeletion({ id: 'comment-1', ...TARGET }))).toEqual(
    TARGET_ROUTE,
  );
});

test('has no route for a record that was never created', () => {
  expect(
    findFailedRecordRoute({ changes: [buildCreate('document', 'document-1', {})] }),
  ).toBeNull();
});

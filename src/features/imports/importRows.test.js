import { groupImportRows } from './importRows';

test('lists a skipped row that the preview does not hold', () => {
  const errors = [{ row: 900, field: null, code: 'duplicate' }];

  expect(groupImportRows({ previewRows: [], errors }).duplicate).toMatchObject([{ row: 900 }]);
});

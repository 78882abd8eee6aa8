import { getDocumentSearchValues } from '@parafa/domain/documents';

import { compareNewestFirst, createSearchKeyGetter } from '../records/recordKeys';

export const DOCUMENT_LIST = {
  entity: 'document',
  compare: compareNewestFirst,
  getSearchKey: createSearchKeyGetter(getDocumentSearchValues),
};

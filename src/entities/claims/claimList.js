import { getClaimSearchValues } from '@parafa/domain/claims';

import { compareNewestFirst, createSearchKeyGetter } from '../records/recordKeys';

export const CLAIM_LIST = {
  entity: 'expense_claim',
  compare: compareNewestFirst,
  getSearchKey: createSearchKeyGetter(getClaimSearchValues),
};

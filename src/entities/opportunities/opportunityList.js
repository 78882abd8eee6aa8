import { getOpportunitySearchValues } from '@parafa/domain/opportunities';

import { compareNewestFirst, createSearchKeyGetter } from '../records/recordKeys';

export const OPPORTUNITY_LIST = {
  entity: 'opportunity',
  compare: compareNewestFirst,
  getSearchKey: createSearchKeyGetter(getOpportunitySearchValues),
};

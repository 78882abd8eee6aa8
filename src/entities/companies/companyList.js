import { getCompanySearchValues } from '@parafa/domain/companies';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';

export const COMPANY_LIST = {
  entity: 'company',
  compare: createNameComparator(company => company.name),
  getSearchKey: createSearchKeyGetter(getCompanySearchValues),
};

import { toSearchText } from '@parafa/domain/search';

import { EMPTY_PAGE_JSON } from '../../db/pages.js';
import { listClaims } from '../claims/repository.js';
import { listCompanies } from '../companies/repository.js';
import { listContacts } from '../contacts/repository.js';
import { listDocuments } from '../documents/repository.js';
import { listOpportunities } from '../opportunities/repository.js';
import { listProducts } from '../products/repository.js';
import { listTasks } from '../tasks/repository.js';

const LIST_FUNCTIONS = {
  company: listCompanies,
  contact: listContacts,
  document: listDocuments,
  expense_claim: listClaims,
  opportunity: listOpportunities,
  product: listProducts,
  task: listTasks,
};

/** JSON that holds, by entity, the first page of its own list for `q`. A blank `q` matches nothing. */
export function searchRecords({ database, user }, { q = '', limit }) {
  const searchText = toSearchText(q);
  const members = Object.entries(LIST_FUNCTIONS).map(([entity, listRecords]) => {
    const pageJson =
      searchText === '' ? EMPTY_PAGE_JSON : listRecords(database, user, { q: searchText, limit });
    return `"${entity}":${pageJson}`;
  });
  return `{${members.join()}}`;
}

import { toSearchText } from '@parafa/domain/search';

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

const EMPTY_PAGE = { items: [], nextCursor: null };

/** By entity, the first page of its own list for `q`. A blank `q` matches nothing. */
export function searchRecords({ database, user }, { q = '', limit }) {
  const searchText = toSearchText(q);
  return Object.fromEntries(
    Object.entries(LIST_FUNCTIONS).map(([entity, listRecords]) => [
      entity,
      searchText === '' ? EMPTY_PAGE : listRecords(database, user, { q: searchText, limit }),
    ]),
  );
}

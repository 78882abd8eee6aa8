import { getContactSearchValues } from '@parafa/domain/contacts';

import { createNameComparator, createSearchKeyGetter } from '../records/recordKeys';

export const CONTACT_LIST = {
  entity: 'contact',
  compare: createNameComparator(contact => contact.name),
  getSearchKey: createSearchKeyGetter(getContactSearchValues),
};

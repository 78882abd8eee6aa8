import { useMemo } from 'react';

import { CallButton } from './CallButton';
import { CrmList } from './CrmList';
import { CONTACT_LIST } from '../../../entities/contacts/contactList';
import { ContactRow } from '../../../entities/contacts/ContactRow';
import { useRecordList } from '../../../entities/records/useRecordList';
import { groupByInitial } from '../groupByInitial';

function renderContact({ item }) {
  return <ContactRow contact={item} action={item.phone && <CallButton contact={item} />} />;
}

export function ContactList({ search }) {
  const list = useRecordList(CONTACT_LIST, { query: search.query });
  const sections = useMemo(() => groupByInitial(list.records), [list.records]);

  return (
    <CrmList
      entity="contact"
      icon="people-outline"
      formRouteName="ContactForm"
      list={list}
      search={search}
      sections={sections}
      renderItem={renderContact}
    />
  );
}

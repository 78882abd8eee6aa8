import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallButton } from './CallButton';
import { DashedButton } from '../../../components/DashedButton';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ExpandableList } from '../../../components/list/ExpandableList';
import { ContactRow } from '../../../entities/contacts/ContactRow';

const INITIAL_CONTACT_COUNT = 3;

function renderContact(contact) {
  const action = contact.phone && <CallButton contact={contact} />;
  return <ContactRow key={contact.id} contact={contact} isCompanyShown={false} action={action} />;
}

export function CompanyContacts({ companyId, contacts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction = {
    label: t('crm.contact.add'),
    onPress: () => navigation.navigate('ContactForm', { companyId }),
  };

  if (contacts.records.length === 0) return <DashedButton {...addAction} />;
  return (
    <>
      <SectionHeading title={t('crm.segment.contacts')} link={addAction} />
      <ExpandableList
        items={contacts.records}
        renderItem={renderContact}
        onLoadMore={contacts.loadMore}
        initialCount={INITIAL_CONTACT_COUNT}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { RelatedTasks } from '../../../entities/tasks/RelatedTasks';
import { ACTIVITY_LIST } from '../activityList';
import { ContactChannels } from '../components/ContactChannels';
import { CrmTimeline } from '../components/CrmTimeline';
import { ProfileHeading } from '../components/ProfileHeading';
import { RecordActions } from '../components/RecordActions';
import { useLinkedRecords } from '../hooks/useLinkedRecords';

function ContactDetail({ contact, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activities = useLinkedRecords(ACTIVITY_LIST, 'contactId', contact.id);
  const deleteRecord = useDeleteRecord('contact');

  const headerActions = (
    <RecordActions
      title={contact.name}
      onEdit={() => navigation.navigate('ContactForm', { id: contact.id })}
      menuActions={[
        {
          icon: 'trash-outline',
          title: t('crm.contact.delete'),
          isDanger: true,
          onPress: () => deleteRecord(contact, 'crm.contact.deletion'),
        },
      ]}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('crm.contact.title')} actions={headerActions} />
      <ScrollContent onRefresh={onRefresh}>
        <ProfileHeading record={contact} lines={[contact.role]} />
        <ContactChannels contact={contact} />
        <RelatedTasks relatedType="contact" relatedId={contact.id} />
        <SectionHeading title={t('crm.segment.activity')} />
        <CrmTimeline activities={activities} />
      </ScrollContent>
    </Screen>
  );
}

export function ContactDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('contact', route.params.id);

  if (!record) {
    return <MissingRecordScreen title={t('crm.contact.title')} status={status} onRetry={refresh} />;
  }
  return <ContactDetail key={record.id} contact={record} onRefresh={refresh} />;
}

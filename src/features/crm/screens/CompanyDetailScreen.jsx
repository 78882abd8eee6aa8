import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Notice } from '../../../components/Notice';
import { describeTaxId } from '../../../entities/companies/describeTaxId';
import { formatPhone } from '../../../entities/contacts/formatPhone';
import { HistoryLink } from '../../../entities/history/HistoryLink';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { RelatedTasks } from '../../../entities/tasks/RelatedTasks';
import { selectHasRelatedTasks } from '../../../entities/tasks/taskSelectors';
import { CompanyContacts } from '../components/CompanyContacts';
import { CompanyHistory } from '../components/CompanyHistory';
import { CompanyQuickActions } from '../components/CompanyQuickActions';
import { ProfileHeading } from '../components/ProfileHeading';
import { RecordActions } from '../components/RecordActions';
import { useCompanyCommands } from '../hooks/useCompanyCommands';
import { useCompanyRecords } from '../hooks/useCompanyRecords';

function CompanyDetail({ company, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = useCompanyRecords(company.id);
  const { archiveCompany, restoreCompany, deleteCompany } = useCompanyCommands(company);
  const hasTasks = useSelector(state => selectHasRelatedTasks(state, company.id));
  const isUsed = hasTasks || Object.values(lists).some(list => list.records.length > 0);

  const headerActions = (
    <RecordActions
      title={company.name}
      onEdit={() => navigation.navigate('CompanyForm', { id: company.id })}
      menuActions={[
        company.active && {
          icon: 'archive-outline',
          title: t('crm.company.archive'),
          subtitle: t('crm.company.archiveHint'),
          onPress: archiveCompany,
        },
        !isUsed && {
          icon: 'trash-outline',
          title: t('crm.company.delete'),
          isDanger: true,
          onPress: deleteCompany,
        },
      ]}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('crm.company.title')} actions={headerActions} />
      <ScrollContent onRefresh={onRefresh}>
        <ProfileHeading
          record={company}
          lines={[describeTaxId(t, company), company.address, formatPhone(company.phone)]}
        />
        {company.active ? (
          <CompanyQuickActions company={company} />
        ) : (
          <Notice
            tone="warning"
            icon="archive-outline"
            message={t('crm.company.archivedNotice')}
            action={{ label: t('crm.company.restore'), onPress: restoreCompany }}
          />
        )}
        <CompanyContacts companyId={company.id} contacts={lists.contacts} />
        <CompanyHistory companyId={company.id} lists={lists} />
        <RelatedTasks relatedType="company" relatedId={company.id} />
        <HistoryLink entity="company" id={company.id} />
      </ScrollContent>
    </Screen>
  );
}

export function CompanyDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('company', route.params.id);

  if (!record) {
    return <MissingRecordScreen title={t('crm.company.title')} status={status} onRetry={refresh} />;
  }
  return <CompanyDetail key={record.id} company={record} onRefresh={refresh} />;
}

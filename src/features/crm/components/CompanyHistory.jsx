import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CrmTimeline } from './CrmTimeline';
import { DashedButton } from '../../../components/DashedButton';
import { ExpandableList } from '../../../components/list/ExpandableList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { OpportunityRow } from '../../../entities/opportunities/OpportunityRow';

const SEGMENTS = ['activity', 'opportunities', 'documents'];

/** `lists` comes from `useCompanyRecords`. */
export function CompanyHistory({ companyId, lists: { activities, opportunities, documents } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState('activity');
  const options = SEGMENTS.map(value => ({ value, label: t(`crm.segment.${value}`) }));

  return (
    <>
      <SegmentedControl options={options} value={segment} onChange={setSegment} />
      {segment === 'activity' && (
        <CrmTimeline activities={activities} opportunities={opportunities} documents={documents} />
      )}
      {segment === 'opportunities' && (
        <>
          <ExpandableList
            items={opportunities.records}
            renderItem={item => <OpportunityRow key={item.id} opportunity={item} />}
            onLoadMore={opportunities.loadMore}
          />
          <DashedButton
            label={t('crm.opportunity.add')}
            onPress={() => navigation.navigate('OpportunityForm', { companyId })}
          />
        </>
      )}
      {segment === 'documents' && (
        <>
          <ExpandableList
            items={documents.records}
            renderItem={item => <DocumentRow key={item.id} document={item} />}
            onLoadMore={documents.loadMore}
          />
          <DashedButton
            label={t('crm.company.addDocument')}
            onPress={() => navigation.navigate('DocumentForm', { counterpartyId: companyId })}
          />
        </>
      )}
    </>
  );
}

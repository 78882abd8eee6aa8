import { isInWorkflow, isStageFinal } from '@parafa/domain/opportunities';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ExpandableList } from '../../../components/list/ExpandableList';
import { Notice } from '../../../components/Notice';
import { Timeline } from '../../../components/Timeline';
import { HistoryLink } from '../../../entities/history/HistoryLink';
import { applyRunningProcess } from '../../../entities/opportunities/applyRunningProcess';
import { StepActionBar } from '../../../entities/processes/StepActionBar';
import { useTargetProcesses } from '../../../entities/processes/useTargetProcesses';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { RelatedTasks } from '../../../entities/tasks/RelatedTasks';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { buildTimeline } from '../buildTimeline';
import { OpportunitySummary } from '../components/OpportunitySummary';
import { OpportunityWorkflow } from '../components/OpportunityWorkflow';
import { RecordActions } from '../components/RecordActions';
import { StageChangeEntry } from '../components/StageChangeEntry';
import { StageControls } from '../components/StageControls';
import { useCanChangeOpportunity } from '../hooks/useCanChangeOpportunity';

function OpportunityActions({ opportunity, hasProcesses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord('opportunity');
  const canDelete = !isStageFinal(useCurrentUser(), opportunity) && !hasProcesses;

  return (
    <RecordActions
      title={opportunity.title}
      onEdit={() => navigation.navigate('OpportunityForm', { id: opportunity.id })}
      menuActions={[
        canDelete && {
          icon: 'trash-outline',
          title: t('crm.opportunity.delete'),
          isDanger: true,
          onPress: () => deleteRecord(opportunity, 'crm.opportunity.deletion', opportunity.title),
        },
      ]}
    />
  );
}

function OpportunityDetail({ record, onRefresh }) {
  const { t } = useTranslation();
  const { processes, runningProcess } = useTargetProcesses('opportunity', record.id);
  const opportunity = applyRunningProcess(record, runningProcess);
  const canChange = useCanChangeOpportunity(opportunity);

  return (
    <Screen>
      <StackHeader
        title={t('crm.opportunity.title')}
        actions={
          canChange && (
            <OpportunityActions opportunity={opportunity} hasProcesses={processes.length > 0} />
          )
        }
      />
      <ScrollContent onRefresh={onRefresh}>
        <OpportunitySummary opportunity={opportunity} />
        {canChange ? (
          <StageControls opportunity={opportunity} />
        ) : (
          <Notice tone="info" icon="eye-outline" message={t('crm.opportunity.readOnly')} />
        )}
        <OpportunityWorkflow
          opportunity={opportunity}
          processes={processes}
          canStart={canChange && !isInWorkflow(opportunity)}
        />
        <RelatedTasks relatedType="opportunity" relatedId={opportunity.id} />
        <SectionHeading title={t('crm.opportunity.stageHistory')} />
        <ExpandableList
          items={buildTimeline({ opportunities: [opportunity] })}
          renderItem={entry => <StageChangeEntry key={entry.key} entry={entry} />}
          Container={Timeline}
        />
        <HistoryLink entity="opportunity" id={opportunity.id} />
      </ScrollContent>
      <StepActionBar process={runningProcess} target={opportunity} />
    </Screen>
  );
}

export function OpportunityDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('opportunity', route.params.id);

  if (!record) {
    return (
      <MissingRecordScreen title={t('crm.opportunity.title')} status={status} onRetry={refresh} />
    );
  }
  return <OpportunityDetail key={record.id} record={record} onRefresh={refresh} />;
}

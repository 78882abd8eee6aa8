import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Notice } from '../../../components/Notice';
import { TextCard } from '../../../components/TextCard';
import { CommentThread } from '../../../entities/comments/CommentThread';
import { ProcessMenu } from '../../../entities/processes/ProcessMenu';
import { getConfirmedStep } from '../../../entities/processes/processState';
import { ProcessTimeline } from '../../../entities/processes/ProcessTimeline';
import { StepActionBar } from '../../../entities/processes/StepActionBar';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useRecord } from '../../../entities/records/useRecord';
import { LinkedRecord } from '../components/LinkedRecord';
import { ProcessHeading } from '../components/ProcessHeading';
import { StepHero } from '../components/StepHero';

function ProcessDetail({ process, onRefresh }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, targetType, targetId } = process;
  const target = useRecord(targetType, targetId);
  const step = getConfirmedStep(process);

  return (
    <Screen>
      <StackHeader
        title={t('workflow.detail.title')}
        actions={<ProcessMenu title={process.title} process={process} />}
      />
      <ScrollContent onRefresh={onRefresh}>
        <ProcessHeading process={process} step={step} />
        {process.isPending && !isOnline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t('workflow.detail.pending')}
          />
        )}
        {step && <StepHero process={process} step={step} />}
        <TextCard title={t('workflow.detail.instructions')} text={step?.instructions} />
        <TextCard title={t('workflow.detail.description')} text={process.description} />
        {targetId && <LinkedRecord targetType={targetType} {...target} />}
        <SectionHeading title={t('workflow.detail.history')} />
        <ProcessTimeline process={process} />
        {!targetId && (
          <>
            <SectionHeading title={t('workflow.detail.comments')} />
            <CommentThread targetType="process" targetId={id} label={process.title} />
          </>
        )}
      </ScrollContent>
      <StepActionBar process={process} target={target.record} />
    </Screen>
  );
}

export function ProcessDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('process', route.params.id);

  if (record) return <ProcessDetail process={record} onRefresh={refresh} />;
  return (
    <MissingRecordScreen title={t('workflow.detail.title')} status={status} onRetry={refresh} />
  );
}

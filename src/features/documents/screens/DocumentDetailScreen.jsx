import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Notice } from '../../../components/Notice';
import { applyRunningProcess } from '../../../entities/documents/applyRunningProcess';
import { describeRegisterNumber } from '../../../entities/documents/describeRegisterNumber';
import { ProcessMenu } from '../../../entities/processes/ProcessMenu';
import { StepActionBar } from '../../../entities/processes/StepActionBar';
import { useTargetProcesses } from '../../../entities/processes/useTargetProcesses';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { RelatedTasks } from '../../../entities/tasks/RelatedTasks';
import { DocumentActionBar } from '../components/DocumentActionBar';
import { DocumentActivity } from '../components/DocumentActivity';
import { DocumentAttachments } from '../components/DocumentAttachments';
import { DocumentDetails } from '../components/DocumentDetails';
import { DocumentSheets } from '../components/DocumentSheets';
import { DocumentSummary } from '../components/DocumentSummary';
import { useDocumentActions } from '../hooks/useDocumentActions';

function DocumentDetail({ record, onRefresh }) {
  const { t } = useTranslation();
  const { processes, runningProcess } = useTargetProcesses('document', record.id);
  const document = applyRunningProcess(record, runningProcess);
  const actions = useDocumentActions(document, runningProcess);
  const isDraft = document.status === 'draft';
  const menu = (
    <ProcessMenu
      title={document.registerNo ?? t('documents.document')}
      process={runningProcess}
      actions={actions.menuActions}
    >
      {actions.lockCode && (
        <Notice icon="lock-closed-outline" message={t(`documents.lock.${actions.lockCode}`)} />
      )}
    </ProcessMenu>
  );

  return (
    <Screen>
      <StackHeader
        title={isDraft ? t('documents.document') : describeRegisterNumber(t, document)}
        actions={menu}
      />
      <ScrollContent onRefresh={onRefresh}>
        <DocumentSummary document={document} processes={processes} />
        <DocumentAttachments
          document={document}
          canAddFile={actions.canAddFile}
          onOpenSheet={actions.sheet.openSheet}
        />
        <DocumentActivity document={document} processes={processes} />
        <RelatedTasks relatedType="document" relatedId={document.id} />
        <DocumentDetails document={document} />
      </ScrollContent>
      <StepActionBar process={runningProcess} target={document} />
      <DocumentActionBar status={document.status} actions={actions.barActions} />
      <DocumentSheets document={document} processes={processes} actions={actions} />
    </Screen>
  );
}

export function DocumentDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('document', route.params.id);

  if (!record) {
    return (
      <MissingRecordScreen title={t('documents.document')} status={status} onRetry={refresh} />
    );
  }
  return <DocumentDetail key={record.id} record={record} onRefresh={refresh} />;
}

import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CommentThread } from '../../../entities/comments/CommentThread';
import { useComments } from '../../../entities/comments/useComments';
import { RecordHistory } from '../../../entities/history/RecordHistory';
import { ProcessHistory } from '../../../entities/processes/ProcessHistory';

function WorkflowHistory({ processes }) {
  const { t } = useTranslation();
  if (processes.length > 0) return <ProcessHistory processes={processes} />;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="git-branch-outline" tone="info" />}
        title={t('documents.detail.noWorkflow.title')}
        subtitle={t('documents.detail.noWorkflow.message')}
      />
    </RowGroup>
  );
}

export function DocumentActivity({ document, processes }) {
  const { t } = useTranslation();
  const { comments } = useComments('document', document.id);
  const [segment, setSegment] = useState(useRoute().params.segment ?? 'workflow');
  const options = [
    { value: 'workflow', label: t('documents.detail.workflow') },
    { value: 'comments', label: t('documents.detail.comments'), count: comments.length },
    { value: 'history', label: t('history.title') },
  ];

  return (
    <>
      <SegmentedControl options={options} value={segment} onChange={setSegment} />
      {segment === 'workflow' && <WorkflowHistory processes={processes} />}
      {segment === 'comments' && (
        <CommentThread targetType="document" targetId={document.id} label={document.title} />
      )}
      {segment === 'history' && (
        <RecordHistory entity="document" record={document} processes={processes} />
      )}
    </>
  );
}

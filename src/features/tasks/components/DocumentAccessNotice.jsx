import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { selectAccessProblem } from '../../../entities/access/selectAccessProblem';
import { useTargetProcesses } from '../../../entities/processes/useTargetProcesses';
import { useUserNames } from '../../../entities/users/useUserNames';

/** Says when the assignee of a task on a document cannot open that document. */
export function DocumentAccessNotice({ documentId, assigneeId, onShare }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  // The document's participants are among its readers, so its processes must be in the cache.
  useTargetProcesses('document', documentId);
  const problem = useSelector(state =>
    selectAccessProblem(state, 'document', documentId, assigneeId),
  );
  if (problem === null) return null;

  const canShare = problem === 'unshared';
  return (
    <Notice
      tone={canShare ? 'info' : 'warning'}
      icon="lock-closed-outline"
      message={t(`tasks.access.${problem}`, { name: getUserName(assigneeId) })}
      action={canShare && onShare && { label: t('documents.shareOffer.confirm'), onPress: onShare }}
    />
  );
}

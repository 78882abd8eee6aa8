import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useUserNames } from '../../../entities/users/useUserNames';

/** `processes` are the rejected document's, newest first. */
export function RejectionNotice({ processes }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const step = processes.flatMap(({ steps }) => steps).find(({ status }) => status === 'rejected');
  if (!step) return null;

  return (
    <Notice
      tone="danger"
      title={t('documents.detail.rejectedBy', { name: getUserName(step.finishedBy) })}
      message={step.comment}
    />
  );
}

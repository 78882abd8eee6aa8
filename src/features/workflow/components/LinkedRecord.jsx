import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { TARGET_KINDS } from '../../../entities/processes/targets/targetKinds';

/** `record`, `status` and `refresh` are the result of `useRecord` for the target. */
export function LinkedRecord({ targetType, record, status, refresh }) {
  const { t } = useTranslation();
  const { Preview } = TARGET_KINDS[targetType];

  if (record) return <Preview target={record} />;
  if (status === 'loading') return <ListSkeleton rowCount={1} />;
  return (
    <Notice
      tone="warning"
      message={t(`workflow.detail.target.${status}`)}
      action={status === 'unavailable' && { label: t('common.retry'), onPress: refresh }}
    />
  );
}

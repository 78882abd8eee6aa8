import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FailedSaveCard } from './FailedSaveCard';
import { FlaggedSaveCard } from './FlaggedSaveCard';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { selectFailedSaves, selectPendingSaves } from '../../../sync/queueSelectors';

/** Failed saves, the latest first, then those that are still being retried. */
export function AttentionSection() {
  const { t } = useTranslation();
  const failedSaves = [...useSelector(selectFailedSaves)].reverse();
  const flaggedSaves = useSelector(selectPendingSaves).filter(save => save.isFlagged);
  if (failedSaves.length === 0 && flaggedSaves.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('settings.attention')} />
      {failedSaves.map(save => (
        <FailedSaveCard key={save.id} save={save} />
      ))}
      {flaggedSaves.map(save => (
        <FlaggedSaveCard key={save.id} save={save} />
      ))}
    </>
  );
}

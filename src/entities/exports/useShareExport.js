import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast/showToast';
import { usePlatform } from '../../platform/PlatformContext';

export function useShareExport() {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  return function shareExport(file) {
    return sharing
      .shareFile(file)
      .catch(() => showToast({ tone: 'danger', message: t('exports.shareFailed') }));
  };
}

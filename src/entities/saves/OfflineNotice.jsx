import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { selectIsExpired } from '../../store/syncStatusSlice';
import { useIsOnline } from '../records/useIsOnline';

/** Says, while the phone is offline, that the screen's actions need a connection. */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isExpired = useSelector(selectIsExpired);

  if (isExpired) return <Notice tone="warning" message={t('auth.renewal.notice')} />;
  return !isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}

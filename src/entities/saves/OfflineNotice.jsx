import { Notice } from '../../components/Notice';
import { useIsOnline } from '../records/useIsOnline';

/** Says, while the phone is offline, that the screen's actions need a connection. */
export function OfflineNotice({ message }) {
  const isOnline = useIsOnline();
  return !isOnline && <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}

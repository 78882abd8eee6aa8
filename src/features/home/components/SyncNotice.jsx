import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { selectAttentionCount, selectPendingSaves } from '../../../sync/queueSelectors';

export function SyncNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasPullFailed = useSelector(state => state.syncStatus.hasPullFailed);
  const pendingSaves = useSelector(selectPendingSaves);
  const attentionCount = useSelector(selectAttentionCount);
  const openSettings = () => navigation.navigate('Settings');

  if (attentionCount > 0) {
    return (
      <Notice
        tone="danger"
        message={t('home.sync.attention', { count: attentionCount })}
        action={{ label: t('errors.review'), onPress: openSettings }}
      />
    );
  }
  if (isOnline && !hasPullFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={pendingSaves.length > 0 && t('home.sync.pending', { count: pendingSaves.length })}
      message={isOnline ? t('home.sync.unreachable') : t('home.sync.offline')}
      action={{ label: t('home.sync.open'), onPress: openSettings }}
    />
  );
}

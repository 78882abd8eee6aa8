import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { describeFailure } from './describeFailure';
import { Notice } from '../../components/Notice';
import { selectFailedSaves } from '../../sync/queueSelectors';

/** Says that a change to the record `id` has failed, and leads to it in Settings. */
export function FailedSaveNotice({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedSave = useSelector(state =>
    selectFailedSaves(state).find(save => save.changes.some(change => change.entityId === id)),
  );
  if (!failedSave) return null;
  return (
    <Notice
      tone="danger"
      message={describeFailure(t, failedSave)}
      action={{ label: t('errors.review'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { describeFailure } from './describeFailure';
import { showToast } from '../../components/toast/showToast';
import { selectFailedSave } from '../../sync/queueSelectors';

/** Returns a function that announces a failed change and leads to it in Settings. */
export function useFailureToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    ({ saveId }) =>
      showToast({
        tone: 'danger',
        message: describeFailure(t, selectFailedSave(store.getState(), saveId)),
        action: { label: t('errors.review'), onPress: () => navigation.navigate('Settings') },
      }),
    [t, navigation, store],
  );
}

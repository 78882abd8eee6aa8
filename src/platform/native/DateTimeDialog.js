import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Android's dialog, opened once. The library's component reopens it whenever a callback changes,
 * which resets the user's selection on each render of the form.
 */
export function DateTimeDialog({ mode, value, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** The `actions` of a `FormScreen` with one button, under the error that belongs to no field. */
export function SaveActions({ errorMessage, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(errorMessage) && (
        <View className="w-full">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
      <Button label={t('common.save')} {...buttonProps} />
    </>
  );
}

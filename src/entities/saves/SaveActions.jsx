import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** The `actions` of a `FormScreen`: the error that belongs to no field, `children`, the save button. */
export function SaveActions({ errorMessage, children, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(errorMessage) && (
        <View className="w-full">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
      {children}
      <Button label={t('common.save')} {...buttonProps} />
    </>
  );
}

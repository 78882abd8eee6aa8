import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';

/** The action bar of a form: the error that belongs to no field, and the save button. */
export function SaveActions({ label, errorMessage, isSaving, onSave }) {
  return (
    <View className="w-full gap-2">
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={label} isBusy={isSaving} onPress={onSave} />
    </View>
  );
}

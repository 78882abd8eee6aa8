import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** The save button of a `useSlotForm`, which a known overlap disables. */
export function SlotFormActions({ slotForm, label, onSaved }) {
  const { errorMessage, isSaving, conflict, saveRecord } = slotForm;
  return (
    <>
      {errorMessage && (
        <View className="w-full">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
      <Button
        label={label}
        isBusy={isSaving}
        isDisabled={conflict !== undefined}
        onPress={() => saveRecord(onSaved)}
      />
    </>
  );
}

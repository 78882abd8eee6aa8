import { SaveActions } from '../saves/SaveActions';

/** The save button of a `useSlotForm`, which a known overlap disables. */
export function SlotFormActions({ slotForm, label, onSaved }) {
  const { errorMessage, isSaving, conflict, saveRecord } = slotForm;
  return (
    <SaveActions
      errorMessage={errorMessage}
      label={label}
      isBusy={isSaving}
      isDisabled={conflict !== undefined}
      onPress={() => saveRecord(onSaved)}
    />
  );
}

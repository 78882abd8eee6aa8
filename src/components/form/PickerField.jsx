import { useController } from 'react-hook-form';

import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** Shows `valueLabel` and calls `onPress`. The caller opens its own picker and sets the value. */
export function PickerField({ control, name, label, hint, isClearable = false, ...buttonProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        hasError={fieldState.invalid}
        onClear={isClearable ? () => field.onChange(null) : undefined}
        {...buttonProps}
      />
    </Field>
  );
}

import { useController } from 'react-hook-form';

import { Field } from './Field';
import { RadioChips } from '../RadioChips';

export function ChoiceField({ control, name, label, hint, options, isDisabled = false }) {
  const { field, fieldState } = useController({ control, name });
  const markedOptions = options.map(option =>
    option.value === field.value ? { ...option, icon: 'checkmark' } : option,
  );
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <RadioChips
        label={label}
        options={markedOptions}
        value={field.value}
        onChange={field.onChange}
        isDisabled={isDisabled}
        isWrapping
      />
    </Field>
  );
}

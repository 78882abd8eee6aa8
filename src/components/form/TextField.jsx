import { useController } from 'react-hook-form';

import { Field } from './Field';
import { Input } from './Input';

/** Other props go to `Input` and its `TextInput`. */
export function TextField({ control, name, rules, label, hint, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

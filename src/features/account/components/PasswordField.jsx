import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';

/** Takes the props of `TextField`. */
export function PasswordField({ label, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'account.password.hide' : 'account.password.show', { label })}
          onPress={() => setIsVisible(!isVisible)}
          isPlain
        />
      }
      {...fieldProps}
    />
  );
}

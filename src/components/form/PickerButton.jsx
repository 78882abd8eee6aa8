import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { InputFrame } from './InputFrame';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Looks like an input and opens a picker. With `onClear`, a filled value has a clear button. */
export function PickerButton({
  label,
  valueLabel,
  placeholder,
  icon,
  trailingIcon = 'chevron-down',
  hasError,
  isDisabled = false,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const text = valueLabel || (placeholder ?? t('common.choose'));
  const canClear = Boolean(onClear && valueLabel) && !isDisabled;
  return (
    <InputFrame hasError={hasError} isDisabled={isDisabled}>
      <Pressable
        role="button"
        aria-label={label}
        // The phones announce the value of a button, for which ARIA has no attribute.
        accessibilityValue={{ text }}
        disabled={isDisabled}
        onPress={onPress}
        className={`min-h-[46px] flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 active:opacity-60 ${canClear ? '' : 'pr-3'}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text
          color={valueLabel && !isDisabled ? 'text' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {text}
        </Text>
        {trailingIcon && !canClear && !isDisabled && <Icon name={trailingIcon} size={18} />}
      </Pressable>
      {canClear && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearField', { label })}
          onPress={onClear}
          isPlain
        />
      )}
    </InputFrame>
  );
}

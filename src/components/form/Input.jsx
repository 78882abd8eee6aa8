import { useState } from 'react';
import { TextInput } from 'react-native';

import { InputFrame } from './InputFrame';
import { NO_OUTLINE } from '../../theme/outline';
import { useTheme } from '../../theme/ThemeProvider';

/** A framed `TextInput` with no label and no form binding. Other props go to the `TextInput`. */
export function Input({
  icon,
  trailing,
  hasError = false,
  isDisabled = false,
  multiline = false,
  onBlur,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} hasError={hasError} isFocused={isFocused} isDisabled={isDisabled}>
      <TextInput
        // No line height: iOS misplaces the text of a single-line input that has one.
        className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[15px] ${multiline ? 'max-h-48 min-h-24' : 'min-h-[46px]'}`}
        style={{
          color: isDisabled ? colors.muted : colors.text,
          ...NO_OUTLINE,
        }}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        editable={!isDisabled}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

import { ActivityIndicator, Pressable } from 'react-native';

import { useIsInButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

const VARIANTS = {
  primary: { fillClass: 'bg-button', color: 'button-label' },
  secondary: { fillClass: 'border border-border bg-surface', color: 'text' },
  danger: { fillClass: 'bg-danger', color: 'on-solid' },
  dangerOutline: { fillClass: 'border border-border bg-surface', color: 'danger' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  className = '',
}) {
  const { colors } = useTheme();
  const { fillClass, color } = VARIANTS[variant];
  const stateClass = isDisabled ? 'opacity-40' : '';
  const widthClass = useIsInButtonRow() ? 'min-w-[28%] max-w-full grow' : '';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70 ${fillClass} ${stateClass} ${widthClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && !isBusy && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}

import { View } from 'react-native';

import { Icon } from '../Icon';

function getBorderClass({ hasError, isFocused }) {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-focus' : 'border-border';
}

export function InputFrame({ icon, hasError, isFocused, isDisabled, children }) {
  const fillClass = isDisabled ? 'bg-neutral-soft' : 'bg-raised';
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-input border ${fillClass} ${getBorderClass({ hasError, isFocused })}`}
    >
      {icon && (
        <View className="-mr-1 pl-3.5">
          <Icon name={icon} color="muted" />
        </View>
      )}
      {children}
    </View>
  );
}

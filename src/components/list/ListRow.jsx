import { View } from 'react-native';

import { Icon } from '../Icon';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import { Text } from '../Text';
import { RowFrame } from './RowFrame';

/**
 * `detail` and `badge` form the third line, and `note` a fourth. `trailing` is passive content.
 * `action` is a control of its own, outside the pressable area so that a screen reader reaches it.
 */
export function ListRow({
  leading,
  title,
  titleColor = 'text',
  subtitle,
  detail,
  badge,
  note,
  trailing,
  action,
  hasChevron = false,
  ...frameProps
}) {
  const maxLineCount = useIsNarrowScreen() ? 3 : 2;
  const hasThirdLine = Boolean(detail || badge);
  const row = (
    <RowFrame {...frameProps}>
      {leading && <View className={hasThirdLine ? 'self-start' : ''}>{leading}</View>}
      <View className="flex-1 gap-px">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {hasThirdLine && (
          <View className="mt-px flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            {Boolean(detail) && (
              <Text variant="small" color="muted" className="shrink">
                {detail}
              </Text>
            )}
            {badge}
          </View>
        )}
        {Boolean(note) && (
          <Text variant="small" color="info">
            {note}
          </Text>
        )}
      </View>
      {trailing && <View className="max-w-[45%] items-end">{trailing}</View>}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </RowFrame>
  );

  if (!action) return row;
  return (
    <View className="flex-row items-center pr-3.5">
      <View className="flex-1">{row}</View>
      {action}
    </View>
  );
}

import { Children, createContext, useContext } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from '../theme/tones';

const IsLastItemContext = createContext(true);

/** Each child is a `TimelineItem`, or a component that renders one. */
export function Timeline({ children }) {
  const items = Children.toArray(children);
  return (
    <Card>
      {items.map((item, index) => (
        <IsLastItemContext key={item.key} value={index === items.length - 1}>
          {item}
        </IsLastItemContext>
      ))}
    </Card>
  );
}

export function TimelineItem({
  icon,
  number,
  tone = 'neutral',
  title,
  subtitle,
  note,
  trailing,
  onPress,
  children,
}) {
  const isLast = useContext(IsLastItemContext);
  const { fillClass, color } = TONES[tone];
  const item = (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-7 w-7 items-center justify-center rounded-full ${fillClass}`}>
          {icon ? (
            <Icon name={icon} size={15} color={color} />
          ) : (
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {number}
            </Text>
          )}
        </View>
        {!isLast && <View className="my-0.5 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-3.5'}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong" className="shrink">
            {title}
          </Text>
          {trailing}
        </View>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {Boolean(note) && (
          <Text variant="small" color="muted" selectable={!onPress}>
            {note}
          </Text>
        )}
        {children}
      </View>
    </View>
  );

  if (!onPress) return item;
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 active:opacity-60">
      {item}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';

import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Text } from '../Text';

function Tab({ options, isSelected, onPress }) {
  const { title, tabBarIconName, tabBarBadge } = options;
  return (
    <Pressable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[54px] shrink grow basis-16 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
    >
      <View>
        <Icon
          name={isSelected ? tabBarIconName : `${tabBarIconName}-outline`}
          size={24}
          color={isSelected ? 'accent' : 'muted'}
        />
        <CountBadge count={tabBarBadge} className="absolute -top-1 left-4" />
      </View>
      <Text
        variant="tab"
        color={isSelected ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
    </Pressable>
  );
}

/** Use as `tabBar={props => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

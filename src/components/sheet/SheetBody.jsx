import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../ButtonRow';

export function SheetBody({ actions, isScrollable = true, children }) {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View
      className="shrink grow gap-4"
      style={{ paddingBottom: 12 + (isKeyboardVisible ? 0 : bottom) }}
    >
      {!isScrollable && <View className="flex-1 gap-3">{children}</View>}
      {isScrollable && Boolean(children) && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4"
        >
          {children}
        </ScrollView>
      )}
      {actions && (
        <View className="px-4">
          <ButtonRow>{actions}</ButtonRow>
        </View>
      )}
    </View>
  );
}

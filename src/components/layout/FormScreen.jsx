import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from './ActionBar';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Room under the caret for the field's frame and its error. */
const CARET_CLEARANCE = 48;

/** With `isScrollable={false}` the children fill the screen and do their own scrolling. */
export function FormScreen({
  title,
  headerActions,
  actions,
  caption,
  isScrollable = true,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <Screen>
      <StackHeader title={title} actions={headerActions} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={Math.max(barHeight - bottom, 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-3 px-4 pb-6">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {/* The keyboard covers the home bar, so the bar's bottom inset slides behind it. */}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar caption={caption}>{actions}</ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '../Text';

const SLIDE_TIMING = { duration: 240 };
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

/** `withTiming` skips the slide when the system asks for reduced motion. */
export function SheetPanel({ isOpen, onClose, title, description, isFullHeight, children }) {
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(hiddenOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : hiddenOffset, SLIDE_TIMING));
  }, [isOpen, hiddenOffset, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The panel returns first, because `onClose` may keep the sheet open to ask a question.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) onClose();
    });

  return (
    <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
      <View className="shrink grow rounded-t-sheet bg-surface">
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-1.5 px-4 pb-3 pt-2.5">
            <View className="mb-2.5 h-[5px] w-11 self-center rounded-full bg-border" />
            {Boolean(title) && (
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
            )}
            {Boolean(description) && <Text color="muted">{description}</Text>}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

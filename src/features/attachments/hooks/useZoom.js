import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { panBy, UNZOOMED, zoomAround } from '../zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double-tap zoom. `gesture` and `onLayout` go on the frame, `style` on its content. */
export function useZoom() {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(UNZOOMED);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY };
    transform.set(zoomAround(transform.get(), scaleChange, focalPoint, frameSize.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panBy(transform.get(), { x: changeX, y: changeY }, frameSize.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomed = zoomAround(UNZOOMED, DOUBLE_TAP_SCALE, { x, y }, frameSize.get());
      transform.set(withTiming(transform.get().scale > 1 ? UNZOOMED : zoomed));
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    onLayout: ({ nativeEvent: { layout } }) =>
      frameSize.set({ width: layout.width, height: layout.height }),
    style,
  };
}

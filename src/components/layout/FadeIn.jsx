import Animated, { FadeIn as FadeInAnimation, useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 220;

export function FadeIn({ delayMs = 0, style, children }) {
  const isMotionReduced = useReducedMotion();
  const entering = isMotionReduced
    ? undefined
    : FadeInAnimation.duration(DURATION_MS).delay(delayMs);
  return (
    <Animated.View entering={entering} style={style}>
      {children}
    </Animated.View>
  );
}

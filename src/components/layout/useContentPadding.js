import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_PADDING = 16;
const FLOATING_BUTTON_CLEARANCE = 72;

/** The padding of scrolling content, which ends clear of the home bar and the floating button. */
export function useContentPadding(hasFloatingButton = false) {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}

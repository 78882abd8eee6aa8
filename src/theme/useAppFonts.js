import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a load error the system font is used. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}

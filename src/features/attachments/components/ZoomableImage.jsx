import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoom } from '../hooks/useZoom';

const FILL_STYLE = { flex: 1 };

export function ZoomableImage({ uri, label, onError }) {
  const { t } = useTranslation();
  const { gesture, onLayout, style } = useZoom();
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={t('attachments.viewer.zoomHint')}
        collapsable={false}
        onLayout={onLayout}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[FILL_STYLE, style]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            onError={onError}
            style={FILL_STYLE}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

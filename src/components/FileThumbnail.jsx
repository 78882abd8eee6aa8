import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

const LINE_WIDTHS = ['100%', '70%', '100%', '85%', '45%'];

/** The drawn page stays visible under the image while it loads, and if it cannot be decoded. */
export function FileThumbnail({ uri, width = 36 }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-md border border-border bg-paper"
      style={{ width, height: Math.round(width * 1.28) }}
    >
      <View className="h-[68%] w-2/3 justify-between">
        {LINE_WIDTHS.map((lineWidth, index) => (
          <View
            key={index}
            className="h-[3px] rounded-full bg-paper-line"
            style={{ width: lineWidth }}
          />
        ))}
      </View>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

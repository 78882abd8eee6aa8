import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell. A layout event can arrive after the list has shrunk, and FlashList throws
 * "index out of bounds" for its old index, so the event goes only to a mounted cell's current handler.
 */
export function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

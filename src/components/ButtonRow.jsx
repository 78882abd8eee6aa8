import { createContext, useContext } from 'react';
import { View } from 'react-native';

const IsInButtonRowContext = createContext(false);

export function useIsInButtonRow() {
  return useContext(IsInButtonRowContext);
}

/** Buttons share the width, and wrap to another line when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </View>
  );
}

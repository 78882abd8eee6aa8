import { View } from 'react-native';

export function Card({ className = '', children }) {
  return (
    <View className={`rounded-card border border-border bg-surface p-3.5 ${className}`}>
      {children}
    </View>
  );
}

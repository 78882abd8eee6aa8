import { ScrollView } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

export function ScrollContent({ onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const padding = useContentPadding();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, gap: 12, ...padding }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

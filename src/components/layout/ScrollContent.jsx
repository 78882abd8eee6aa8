import { ScrollView } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

export function ScrollContent({ onRefresh, hasFloatingButton = false, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const padding = useContentPadding(hasFloatingButton);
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

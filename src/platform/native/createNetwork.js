import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

export function createNetwork() {
  // The default probe calls a third party, and a server on a LAN needs no internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happens while the app is in the background.
  appState.subscribeToForeground(NetInfo.refresh);

  return {
    subscribe(listener) {
      let wasOnline;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null is an unknown state, in which requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default probe calls a third party, and a server on a LAN needs no internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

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

import { addEventListener, getLinkingURL } from 'expo-linking';

export const links = {
  // React Native's `getInitialURL` misses a link that makes Android restore a killed activity.
  getLaunchUrl: getLinkingURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createSignedInPlatform } from './createSignedInPlatform';
import { App } from '../../src/App';

/** Starts the whole app on `platform`. After `screen.unmount()`, calling it again is a restart. */
export function renderApp(platform) {
  // Responses and socket events arrive from a real server at any time, which `act` cannot batch.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const navigationRef = createNavigationContainerRef();
  render(<App platform={platform} navigationRef={navigationRef} />);
  return {
    platform,
    navigateTo: (...route) => act(() => navigationRef.navigate(...route)),
    setOnline: isOnline => act(async () => platform.network.setOnline(isOnline)),
  };
}

export function waitForTabs() {
  return screen.findAllByRole('tab');
}

/** The cache's header is stored when the first pull has ended. */
function waitForFirstPull({ storage }) {
  return waitFor(async () =>
    expect(await storage.getAllKeys()).toContainEqual(expect.stringMatching(/^cache-header:/)),
  );
}

/** Starts the app on a new device where `user` is signed in, and waits for its records. */
export async function renderSignedInApp(server, user, platformOptions) {
  const app = renderApp(await createSignedInPlatform(server, user, platformOptions));
  await waitForTabs();
  await waitForFirstPull(app.platform);
  return app;
}

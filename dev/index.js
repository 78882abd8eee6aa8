import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useEffect, useReducer } from 'react';

import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { App } from '../src/App';

const platform = createPreviewPlatform();
const navigationRef = createNavigationContainerRef();

// Screenshot scripts open a screen with `navigationRef.navigate(name, params)`.
globalThis.navigationRef = navigationRef;

/** A `restartapp` event on `window` remounts the app, which is much faster than a page reload. */
function Preview() {
  const [launchCount, restartApp] = useReducer(count => count + 1, 0);

  useEffect(() => {
    window.addEventListener('restartapp', restartApp);
    return () => window.removeEventListener('restartapp', restartApp);
  }, []);

  return <App key={launchCount} platform={platform} navigationRef={navigationRef} />;
}

registerRootComponent(Preview);

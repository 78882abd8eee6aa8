import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { App } from '../src/App';

const platform = createPreviewPlatform();
const navigationRef = createNavigationContainerRef();

// Screenshot scripts open a screen with `navigationRef.navigate(name, params)`.
globalThis.navigationRef = navigationRef;

registerRootComponent(() => <App platform={platform} navigationRef={navigationRef} />);

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

registerRootComponent(Root);

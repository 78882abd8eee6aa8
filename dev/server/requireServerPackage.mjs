import { createRequire } from 'node:module';

/** Loads one of the server's dependencies, which are installed apart from the app's. */
export const requireServerPackage = createRequire(
  new URL('../../server/package.json', import.meta.url),
);

import { existsSync, readFileSync } from 'node:fs';

const SERVER_URL = new URL('../../server/', import.meta.url);

export function assertServerPackages() {
  const { dependencies } = JSON.parse(readFileSync(new URL('package.json', SERVER_URL), 'utf8'));
  const isInstalled = name => existsSync(new URL(`node_modules/${name}`, SERVER_URL));
  if (!Object.keys(dependencies).every(isInstalled)) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
}

import { once } from 'node:events';

import { createDevMiddleware } from './control/createDevMiddleware.mjs';
import { createServer } from '../../server/src/createServer.js';

/** Runs the real server with the preview's origins allowed. `stop` also closes the database. */
export async function listenWithDevMiddleware({
  config,
  previewOrigins,
  fixtureRoutes,
  port,
  host,
  ...serverOptions
}) {
  const previewRedirectUris = previewOrigins.map(origin => `${origin}/auth-callback.html`);
  const { httpServer, startJobs, close } = createServer({
    ...serverOptions,
    config: { ...config, redirectUris: [...config.redirectUris, ...previewRedirectUris] },
    middleware: createDevMiddleware({ previewOrigins, fixtureRoutes }),
  });
  await once(httpServer.listen(port, host), 'listening');

  async function stop() {
    const closePromise = close();
    // A held or delayed response would keep the server open.
    httpServer.closeAllConnections();
    await closePromise;
    serverOptions.database.close();
  }
  return { port: httpServer.address().port, startJobs, stop };
}

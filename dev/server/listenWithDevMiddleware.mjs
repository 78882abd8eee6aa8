import { once } from 'node:events';

import { createDevMiddleware } from './control/createDevMiddleware.mjs';
import { createServer } from '../../server/src/createServer.js';

/** Runs the real server with the preview's origins allowed. `stop` also closes the database. */
export async function listenWithDevMiddleware(options) {
  const { database, clock, config, previewOrigins, fixtureRoutes, port, host } = options;
  const previewRedirectUris = previewOrigins.map(origin => `${origin}/auth-callback.html`);
  const { httpServer, startJobs, close } = createServer({
    database,
    clock,
    config: { ...config, redirectUris: [...config.redirectUris, ...previewRedirectUris] },
    middleware: createDevMiddleware({ previewOrigins, fixtureRoutes }),
  });
  await once(httpServer.listen(port, host), 'listening');

  async function stop() {
    const closePromise = close();
    // A held or delayed response would keep the server open.
    httpServer.closeAllConnections();
    await closePromise;
    database.close();
  }
  return { port: httpServer.address().port, startJobs, stop };
}

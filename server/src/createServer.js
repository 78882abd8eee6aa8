import { EventEmitter } from 'node:events';
import pino from 'pino';

import { createApp } from './createApp.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createRequestValidator } from './http/createRequestValidator.js';
import { createJobScheduler } from './jobs/createJobScheduler.js';
import { JOBS } from './jobs/jobs.js';
import { attachChangeSocket } from './modules/sync/attachChangeSocket.js';

/**
 * Builds the server on a migrated database. The caller listens on `httpServer`, then calls `startJobs`.
 *
 * @param {object} options
 * @param {import('./db/openDatabase.js').Database} options.database
 * @param {{ now: () => Date }} options.clock
 * @param {ReturnType<typeof import('./config.js').loadConfig>} options.config
 * @param {import('pino').Logger} [options.logger]
 * @param {import('express').RequestHandler[]} [options.middleware] Runs before every route.
 * @param {import('express').RequestHandler[]} [options.requestValidator]
 */
export function createServer({
  database,
  clock,
  config,
  logger = pino({ level: config.logLevel }),
  middleware = [],
  requestValidator = createRequestValidator(),
}) {
  const dependencies = {
    database,
    clock,
    config,
    logger,
    middleware,
    requestValidator,
    changeEvents: new EventEmitter(),
  };
  const app = createApp(dependencies);
  const httpServer = createHttpServer(app, config.tls);
  const io = attachChangeSocket(httpServer, dependencies);
  const scheduler = createJobScheduler(JOBS, dependencies);

  return {
    httpServer,
    startJobs: scheduler.start,
    close: () => Promise.all([io.close(), scheduler.stop()]),
  };
}

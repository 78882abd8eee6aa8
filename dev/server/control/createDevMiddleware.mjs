import cors from 'cors';

import { createFaultRoutes } from './createFaultRoutes.mjs';
import { ProblemError } from '../../../server/src/http/errors.js';
import { requireServerPackage } from '../requireServerPackage.mjs';

const express = requireServerPackage('express');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function requireLoopback({ socket }, _response, next) {
  if (!LOOPBACK_ADDRESSES.includes(socket.remoteAddress)) {
    throw new ProblemError('forbidden', `/dev is closed to remoteAddress=${socket.remoteAddress}`);
  }
  next();
}

/** The preview's CORS rule, then the control routes under `/dev`, then the faults. */
export function createDevMiddleware({ previewOrigins, fixtureRoutes = [] }) {
  return [
    cors({ origin: previewOrigins, exposedHeaders: ['Content-Disposition', 'Retry-After'] }),
    express.Router().use('/dev', requireLoopback, express.json()),
    fixtureRoutes,
    createFaultRoutes(),
  ].flat();
}

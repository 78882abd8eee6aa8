import helmet from 'helmet';
import { setTimeout as delay } from 'node:timers/promises';
import { Server } from 'socket.io';

import { findUserByAccessToken } from '../auth/tokens.js';

const THROTTLE_INTERVAL_MS = 500;
const BATCH_SIZE = 20;
const BATCH_INTERVAL_MS = 25;

/**
 * Every device answers with a pull. All at once, the pulls would fill whole turns of the event loop,
 * and Node accepts only one new connection in each turn.
 */
async function emitInBatches(io, orgId) {
  const socketIds = [...(io.sockets.adapter.rooms.get(orgId) ?? [])];
  for (let index = 0; index < socketIds.length; index += BATCH_SIZE) {
    if (index > 0) await delay(BATCH_INTERVAL_MS, undefined, { ref: false });
    io.to(socketIds.slice(index, index + BATCH_SIZE)).emit('changed');
  }
}

/** Calls `emit(orgId)` at once, then at most once per interval, and never while it is running. */
function createThrottle(emit) {
  const isPendingByOrgId = new Map();

  return async function notifyChange(orgId) {
    const isRunning = isPendingByOrgId.has(orgId);
    isPendingByOrgId.set(orgId, true);
    if (isRunning) return;

    while (isPendingByOrgId.get(orgId)) {
      isPendingByOrgId.set(orgId, false);
      await Promise.all([emit(orgId), delay(THROTTLE_INTERVAL_MS, undefined, { ref: false })]);
    }
    isPendingByOrgId.delete(orgId);
  };
}

/**
 * Tells an organisation's devices to pull with `changed`, which carries no data, and sends
 * `importProgress` to the devices of the user who imports.
 */
export function attachChangeSocket(httpServer, { database, clock, changeEvents }) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  // socket.io answers its own path before Express sees the request.
  io.engine.use(helmet());

  io.use((socket, next) => {
    const { accessToken } = socket.handshake.auth;
    socket.data.user =
      typeof accessToken === 'string' && findUserByAccessToken(database, accessToken, clock.now());
    next(socket.data.user ? undefined : new Error('unauthorized'));
  });

  io.on('connection', socket => {
    const { id, orgId, tokenExpiresAt } = socket.data.user;
    socket.join([orgId, `user:${id}`]);
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      Date.parse(tokenExpiresAt) - clock.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiryTimer));
  });

  changeEvents.on(
    'changed',
    createThrottle(orgId => emitInBatches(io, orgId)),
  );
  changeEvents.on('importProgress', (userId, progress) =>
    io.to(`user:${userId}`).emit('importProgress', progress),
  );
  return io;
}

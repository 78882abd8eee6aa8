import { Server } from 'socket.io';

import { findUserByAccessToken } from '../auth/tokens.js';

const THROTTLE_INTERVAL_MS = 500;

/** Calls `emit(orgId)` at once, then at most once per interval while changes keep coming. */
function createThrottle(emit) {
  const isPendingByOrgId = new Map();

  function notifyChange(orgId) {
    if (isPendingByOrgId.has(orgId)) {
      isPendingByOrgId.set(orgId, true);
      return;
    }
    emit(orgId);
    isPendingByOrgId.set(orgId, false);
    setTimeout(() => {
      const isPending = isPendingByOrgId.get(orgId);
      isPendingByOrgId.delete(orgId);
      if (isPending) notifyChange(orgId);
    }, THROTTLE_INTERVAL_MS).unref();
  }
  return notifyChange;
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
    createThrottle(orgId => io.to(orgId).emit('changed')),
  );
  changeEvents.on('importProgress', (userId, progress) =>
    io.to(`user:${userId}`).emit('importProgress', progress),
  );
  return io;
}

import { io } from 'socket.io-client';

const REJECTION_DELAY_MS = 5000;

/** Calls `onChange` when the server may have changes. `connect` is safe to call at any time. */
export function createChangeSocket({ baseUrl, getAccessToken, onChange }) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
    auth: sendAuth => sendAuth({ accessToken: getAccessToken() }),
  });
  let rejectionTimer;

  socket.on('changed', onChange);
  // Events that were sent while the socket was down are lost.
  socket.on('connect', onChange);
  // The server drops or rejects a socket whose token has expired. A sync refreshes the token.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') onChange();
  });
  socket.on('connect_error', () => {
    clearTimeout(rejectionTimer);
    if (!socket.active) rejectionTimer = setTimeout(onChange, REJECTION_DELAY_MS);
  });

  return {
    connect() {
      if (!socket.active) socket.connect();
    },
    subscribeToImportProgress(listener) {
      socket.on('importProgress', listener);
      return () => socket.off('importProgress', listener);
    },
    disconnect() {
      clearTimeout(rejectionTimer);
      socket.disconnect();
    },
  };
}

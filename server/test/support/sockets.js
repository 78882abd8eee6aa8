import { io } from 'socket.io-client';

import { startSession } from '../../src/modules/auth/tokens.js';

export function openSocket(t, server, accessToken) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { accessToken },
    reconnection: false,
    forceNew: true,
  });
  t.after(() => socket.close());
  return socket;
}

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

export function createAccessToken({ database, clock }, user) {
  return startSession(database, user.id, clock.now()).accessToken;
}

/** Returns a list that receives the arguments of each `eventName` event. */
export async function recordEvents(t, server, user, eventName) {
  const socket = openSocket(t, server, createAccessToken(server, user));
  const events = [];
  socket.on(eventName, (...eventArguments) => events.push(eventArguments));
  await waitForEvent(socket, 'connect');
  return events;
}

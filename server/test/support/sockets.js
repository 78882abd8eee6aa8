import { io } from 'socket.io-client';

import { createAccessToken } from './createAccessToken.js';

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

/** Returns a list that receives the arguments of each `eventName` event. */
export async function recordEvents(t, server, user, eventName) {
  const socket = openSocket(t, server, createAccessToken(server, user));
  const events = [];
  socket.on(eventName, (...eventArguments) => events.push(eventArguments));
  await waitForEvent(socket, 'connect');
  return events;
}

import { once } from 'node:events';
import http from 'node:http';

import { createAccessToken } from './createAccessToken.js';

/**
 * Sends the headers of a POST, and resolves once the server has authenticated them. The returned
 * function sends the body and resolves with the response's status.
 */
export async function startRequest(server, user, path, headers = {}) {
  const request = http.request(`${server.url}${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${createAccessToken(server, user)}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
      ...headers,
    },
  });
  await once(request, 'continue');

  return async function sendBody(body) {
    const [response] = await once(request.end(body), 'response');
    return response.resume().statusCode;
  };
}

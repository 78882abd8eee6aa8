import axios from 'axios/dist/node/axios.cjs';

function throwWithProblem(error) {
  if (!error.response) throw error;
  const { status, data } = error.response;
  const requestLine = `${error.config.method.toUpperCase()} ${error.config.url}`;
  const message = `${requestLine} failed with status=${status}: ${JSON.stringify(data)}`;
  throw Object.assign(new Error(message), { status, problem: data });
}

/**
 * Resolves with the response body, and rejects an error status with `status` and `problem`. The
 * server injects no fault into these requests and leaves them out of its request log.
 */
export function createHttpClient(baseURL) {
  const client = axios.create({
    baseURL,
    adapter: 'http',
    proxy: false,
    headers: { 'X-Dev-Fixture': 'true' },
  });
  client.interceptors.response.use(response => response.data, throwWithProblem);
  return client;
}

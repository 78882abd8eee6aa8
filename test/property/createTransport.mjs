import axios from 'axios';
import { setImmediate } from 'node:timers/promises';

import { createSerialRunner } from '../../src/sync/createSerialRunner.js';

const sendHttpRequest = axios.getAdapter('http');
const MAX_REQUEST_COUNT = 5000;

/** Delivers the requests of all devices one at a time, so that each write is attributed to its request. */
export function createTransport({ model, pageSize }) {
  const runSerially = createSerialRunner();
  let requestCount = 0;

  async function exchangeRequest(config, writer) {
    const params = config.url === '/sync' ? { ...config.params, limit: pageSize } : config.params;
    // A request that has left the device reaches the server even if the device then aborts it.
    const options = {
      params,
      signal: undefined,
      validateStatus: null,
      maxRedirects: 0,
      timeout: 0,
    };
    config.headers.set('Accept-Encoding', 'identity');
    const response = await sendHttpRequest({ ...config, ...options, proxy: false });
    model.recordResponse({ writer, changeId: config.headers.get('Idempotency-Key'), response });
    return { ...response, config };
  }

  return {
    deliverRequest(config, writer) {
      requestCount += 1;
      return runSerially(() => exchangeRequest(config, writer));
    },
    /** The devices' fakes resolve in microtasks, so an event loop turn without a request ends all work. */
    async waitForIdle() {
      let previousRequestCount;
      do {
        if (requestCount > MAX_REQUEST_COUNT) {
          throw new Error(`the devices are still sending after requestCount=${requestCount}`);
        }
        previousRequestCount = requestCount;
        await runSerially(() => {});
        await setImmediate();
      } while (requestCount > previousRequestCount);
    },
  };
}

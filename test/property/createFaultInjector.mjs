import { AxiosError, CanceledError } from 'axios';

export const FAULT_KINDS = ['loseRequest', 'loseResponse', 'delayResponse', 'captivePortal'];

function getRequestKey({ method, url, headers }) {
  return `${method} ${url} ${headers.get('Idempotency-Key')}`;
}

function assertSuccess(response) {
  if (response.status < 300) return response;
  throw new AxiosError(`status=${response.status}`, undefined, response.config, {}, response);
}

/** One device's connection. A fault hits the request after `skipCount` others, and its retries if `isPersistent`. */
export function createFaultInjector(network) {
  let fault = null;
  let releaseCallbacks = [];

  function takeFaultKind(config) {
    if (!fault) return null;
    const { kind, skipCount, isPersistent, requestKey } = fault;
    if (requestKey) return requestKey === getRequestKey(config) ? kind : null;
    if (skipCount > 0) {
      fault = { ...fault, skipCount: skipCount - 1 };
      return null;
    }
    fault = isPersistent ? { kind, requestKey: getRequestKey(config) } : null;
    return kind;
  }

  function waitForRelease({ signal }) {
    return new Promise((resolve, reject) => {
      releaseCallbacks.push(resolve);
      signal?.addEventListener('abort', () => reject(new CanceledError()));
    });
  }

  async function sendRequest(config, deliverRequest) {
    const kind = network.isOnline() ? takeFaultKind(config) : 'loseRequest';
    if (kind === 'captivePortal') {
      return { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>', config };
    }
    const response = kind === 'loseRequest' ? null : await deliverRequest();
    if (kind === 'delayResponse') await waitForRelease(config);
    if (!response || kind === 'loseResponse' || !network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    return assertSuccess(response);
  }

  return {
    sendRequest,
    setFault(nextFault) {
      fault = nextFault;
    },
    /** Removes the fault and delivers the delayed responses. */
    clearFaults() {
      fault = null;
      releaseCallbacks.forEach(release => release());
      releaseCallbacks = [];
    },
  };
}

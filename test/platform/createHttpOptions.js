import { AxiosError } from 'axios';
import nodeAxios from 'axios/dist/node/axios.cjs';

// jest-expo resolves `axios` to its React Native build, whose XMLHttpRequest is a mock.
const sendHttpRequest = nodeAxios.getAdapter('http');

export function createHttpOptions(network) {
  async function sendRequest(config) {
    if (!network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    return sendHttpRequest(config);
  }

  return { adapter: sendRequest, proxy: false };
}

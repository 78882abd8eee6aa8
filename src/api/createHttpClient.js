import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(platform, baseUrl) {
  return axios.create({
    ...platform.httpOptions,
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The API reads an array as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });
}

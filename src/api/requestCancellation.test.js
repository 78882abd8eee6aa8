import { CanceledError } from 'axios';

import { createHttpClient } from './createHttpClient';
import { uploadFile } from './uploadFile';

/** An upload that never ends by itself. */
function startUpload(signal = new AbortController().signal) {
  let request;
  const adapter = config =>
    new Promise((_resolve, reject) => {
      request = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const api = createHttpClient({ httpOptions: { adapter } }, 'https://parafa.example');
  const options = {
    path: '/files',
    createBody: () => 'body',
    signal,
    onProgress: () => {},
  };
  uploadFile(api, options).catch(() => {});
  return () => request;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives each request a 15 s timeout', async () => {
  const adapter = async config => ({ status: 200, data: config.timeout });

  const { data: timeoutMs } = await createHttpClient(
    { httpOptions: { adapter } },
    'https://parafa.example',
  ).get('/sync');

  expect(timeoutMs).toBe(15_000);
});

test('aborts an upload that makes no progress for 15 s', async () => {
  const getRequest = startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(getRequest().signal.aborted).toBe(true);
});

test('lets a slow upload continue while it makes progress', async () => {
  const getRequest = startUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  getRequest().onUploadProgress({ progress: 0.1 });
  await jest.advanceTimersByTimeAsync(14_000);

  expect(getRequest().signal.aborted).toBe(false);
});

test('sends no upload after its session has ended', async () => {
  const controller = new AbortController();
  controller.abort();

  const getRequest = startUpload(controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  expect(getRequest()).toBeUndefined();
});

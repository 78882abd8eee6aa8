import { postImport } from './postImport';

const REQUEST = { kind: 'users', file: {}, dryRun: false, encoding: 'utf-8', columnMapping: {} };

/** An import whose file has been sent, and whose response never comes. */
async function startPendingImport(onProgress = () => {}) {
  const pending = {};
  const api = {
    post(_path, _body, { signal, onUploadProgress }) {
      pending.signal = signal;
      onUploadProgress({ progress: 1 });
      return new Promise(() => {});
    },
  };
  const sync = { subscribeToImportProgress: listener => (pending.emitProgress = listener) };
  const files = { createUploadBody: async () => ({}) };
  postImport({ api, sync, files, signal: new AbortController().signal }, REQUEST, onProgress);
  await jest.advanceTimersByTimeAsync(0);
  return pending;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits past the request timeout once the file is sent', async () => {
  const { signal } = await startPendingImport();

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(signal.aborted).toBe(false);
});

test("reports the socket's progress", async () => {
  const onProgress = jest.fn();
  const { emitProgress } = await startPendingImport(onProgress);

  emitProgress({ kind: 'users', dryRun: false, processedCount: 1, rowCount: 4 });

  expect(onProgress.mock.lastCall[0]).toMatchObject({ phase: 'importing', fraction: 0.25 });
});

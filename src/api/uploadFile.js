import { REQUEST_TIMEOUT_MS } from './createHttpClient';

/**
 * Posts a file as multipart. The request times out only when it makes no progress, or
 * `responseTimeoutMs` after the whole file is sent.
 */
export async function uploadFile(
  api,
  { path, createBody, signal, onProgress, responseTimeoutMs = REQUEST_TIMEOUT_MS },
) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  let hasEnded = false;
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) abortUpload();

  function handleProgress({ progress = 0 }) {
    // axios throttles progress events, and can deliver the last one after the response.
    if (hasEnded) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, progress < 1 ? REQUEST_TIMEOUT_MS : responseTimeoutMs);
    onProgress(progress);
  }

  try {
    const options = {
      createBody,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
    };
    return await api.post(path, await createBody(), options);
  } finally {
    hasEnded = true;
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}

import { uploadFile } from '../../api/uploadFile';

/** The server responds only when it has gone through every row. */
const IMPORT_TIMEOUT_MS = 30 * 60_000;

/**
 * @param {(progress: { phase: 'sending' | 'reading' | 'checking' | 'importing' }) => void} onProgress
 * @returns {Promise<import('../../api/schema').ImportResult>}
 */
export async function postImport({ api, sync, files, signal }, request, onProgress) {
  const { kind, file, dryRun, encoding, columnMapping } = request;
  const fields = { dryRun: String(dryRun), encoding, columnMapping: JSON.stringify(columnMapping) };
  let hasRowProgress = false;
  const unsubscribe = sync.subscribeToImportProgress(event => {
    if (event.kind !== kind || event.dryRun !== dryRun) return;
    hasRowProgress = true;
    const { processedCount, rowCount } = event;
    onProgress({
      phase: dryRun ? 'checking' : 'importing',
      fraction: processedCount / rowCount,
      processedCount,
      rowCount,
    });
  });

  function reportUpload(fraction) {
    // The last upload event can arrive after the first one from the socket.
    if (!hasRowProgress) {
      onProgress(fraction < 1 ? { phase: 'sending', fraction } : { phase: 'reading', fraction: 0 });
    }
  }

  try {
    reportUpload(0);
    const { data } = await uploadFile(api, {
      path: `/imports/${kind}`,
      createBody: () => files.createUploadBody(file, fields),
      signal,
      responseTimeoutMs: IMPORT_TIMEOUT_MS,
      onProgress: reportUpload,
    });
    return data;
  } finally {
    unsubscribe();
  }
}

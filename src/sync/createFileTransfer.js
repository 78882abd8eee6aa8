import { uploadFile } from '../api/uploadFile';
import { updateSyncStatus } from '../store/syncStatusSlice';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** The share sheet shows the name on disk, so each file has a directory named after its key. */
function getFilePath({ fileKey, fileName }) {
  return `${fileKey}/${fileName.replace(/[/\\]|^\.+$/g, '_')}`;
}

/** Keeps attachments on the device, and moves them to and from the server. */
export function createFileTransfer({ platform, store, api, getAccessToken, signal }) {
  const { outbox, downloads, createUploadBody } = platform.files;
  const pendingDownloads = new Map();
  const pendingExports = new Set();

  /** The picker's own copy is in a directory that the system may purge. */
  async function keepCopy(upload) {
    const path = getFilePath(upload);
    if (!(await outbox.findUri(path))) await outbox.copyFile(path, upload.uri);
  }

  /** A copy that cannot be removed costs only space, so it does not fail the queue's update. */
  function removeCopies(fileKeys) {
    return Promise.allSettled(fileKeys.map(fileKey => outbox.removeDirectory(fileKey)));
  }

  /** Resolves with false when the copy is no longer on the device. */
  async function uploadCopy(file) {
    const { fileKey, fileName } = file;
    const uri = await outbox.findUri(getFilePath(file));
    if (!uri) return false;

    try {
      await uploadFile(api, {
        path: '/files',
        createBody: () => createUploadBody({ ...file, uri }, { fileKey, fileName }),
        signal,
        onProgress: progress => store.dispatch(updateSyncStatus({ upload: { fileKey, progress } })),
      });
    } finally {
      store.dispatch(updateSyncStatus({ upload: null }));
    }
    // Keeps the file viewable offline once the outbox drops it. Otherwise it is downloaded again.
    await Promise.allSettled([downloads.copyFile(getFilePath(file), uri)]);
    return true;
  }

  async function downloadFile(file) {
    const { data } = await api.get(`/files/${file.fileKey}`, {
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    return downloads.writeFile(getFilePath(file), new Uint8Array(data));
  }

  /** The URI of the file if it is on the device, or null. */
  async function findLocalUri(file) {
    const path = getFilePath(file);
    return (await downloads.findUri(path)) ?? outbox.findUri(path);
  }

  /** Downloads the file unless it is on the device. @param {{ fileKey: string, fileName: string }} file */
  async function getLocalUri(file) {
    const { fileKey } = file;
    const localUri = await findLocalUri(file);
    if (localUri) return localUri;

    if (!pendingDownloads.has(fileKey)) {
      pendingDownloads.set(
        fileKey,
        downloadFile(file).finally(() => pendingDownloads.delete(fileKey)),
      );
    }
    return pendingDownloads.get(fileKey);
  }

  async function fetchExport({ kind, ...params }, exportSignal) {
    // The summary also renews an expired token, which the download itself cannot do.
    const { data } = await api.get(`/exports/${kind}/summary`, { params, signal: exportSignal });
    const { isEmpty, ...file } = data;
    if (isEmpty) return null;

    const uri = await downloads.downloadFile(`exports/${file.fileName}`, {
      url: api.getUri({ url: `/exports/${kind}`, params }),
      headers: { Authorization: `Bearer ${getAccessToken()}` },
      signal: exportSignal,
    });
    return { ...file, uri };
  }

  /**
   * Resolves with the file, or with null when it would have no rows. The download has no overall
   * timeout, and goes straight to disk because a package can be larger than the app's memory.
   *
   * @param {AbortController} controller Cancels the download. The end of the session aborts it too.
   */
  async function downloadExport(request, controller) {
    const abortExport = () => controller.abort();
    signal.addEventListener('abort', abortExport);
    const pendingExport = fetchExport(request, controller.signal);
    pendingExports.add(pendingExport);
    try {
      return await pendingExport;
    } finally {
      pendingExports.delete(pendingExport);
      signal.removeEventListener('abort', abortExport);
    }
  }

  async function removeDownloads() {
    await Promise.allSettled([...pendingDownloads.values(), ...pendingExports]);
    await downloads.removeDirectory('');
  }

  return {
    keepCopy,
    removeCopies,
    uploadCopy,
    findLocalUri,
    getLocalUri,
    downloadExport,
    removeDownloads,
  };
}

import { checkFile } from '@parafa/domain/attachments';
import { pickFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';

import { findFile, insertFile, listFileUses, restartRetention } from './repository.js';
import { hashFile, moveToStorage, removeFromStorage } from './storage.js';
import { canRead } from '../../access/accessPredicate.js';
import { assertValid, ProblemError } from '../../http/errors.js';

const PUBLIC_FIELDS = ['fileKey', 'fileName', 'mimeType', 'sizeBytes'];
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MIME_TYPE_PATTERN = /^[a-z][\w.+-]{0,126}\/[a-z\d][\w.+-]{0,126}$/i;

/** Clients save a download under this name, so it holds no path separator or control character. */
function normalizeFileName(fileName) {
  return fileName
    .toWellFormed()
    .normalize('NFC')
    .replace(/[/\\\p{Cc}\p{Bidi_Control}]/gu, '_')
    .trim();
}

function assertValidFile(file) {
  const code = checkFile(file);
  const isContentError = code === 'file_empty' || code === 'file_too_large';
  assertValid(
    collectErrors({
      [isContentError ? 'file' : 'fileName']: code,
      fileKey: !UUID_PATTERN.test(file.fileKey) && 'invalid',
    }),
  );
}

/** Returns the file that the key stands for: `file`, or an identical earlier upload. */
function insertFileOnce({ database, orgId, userId, now }, file) {
  const earlierFile = findFile(database, file.fileKey);
  if (!earlierFile) {
    insertFile(database, { ...file, orgId, uploadedBy: userId, createdAt: now });
    return file;
  }
  if (earlierFile.uploadedBy === userId && earlierFile.sha256 === file.sha256) {
    restartRetention(database, file.fileKey);
    return earlierFile;
  }
  throw new ProblemError('id_in_use', `fileKey=${file.fileKey} is already in use`, {
    errors: [{ field: 'fileKey', code: 'id_in_use' }],
  });
}

/**
 * Moves the file at `temporaryPath` into storage. A file that fails validation stays where it is.
 *
 * @param {{ temporaryPath: string, fileName: string, mimeType: string, fileKey?: string }} upload
 *   `temporaryPath` is on the file system of `dataDirectory`.
 */
export async function storeFile(context, dataDirectory, upload) {
  const { temporaryPath, fileName, mimeType, fileKey = randomUUID() } = upload;
  const metadata = {
    fileKey,
    fileName: normalizeFileName(fileName),
    mimeType: MIME_TYPE_PATTERN.test(mimeType) ? mimeType : 'application/octet-stream',
    sizeBytes: (await stat(temporaryPath)).size,
  };
  assertValidFile(metadata);

  const sha256 = await hashFile(temporaryPath);
  const storageName = await moveToStorage(dataDirectory, temporaryPath);
  let storedFile;
  try {
    storedFile = context.database.runTransaction(() =>
      insertFileOnce(context, { ...metadata, sha256, storageName }),
    );
    return pickFields(storedFile, PUBLIC_FIELDS);
  } finally {
    if (storedFile?.storageName !== storageName) {
      await removeFromStorage(dataDirectory, storageName);
    }
  }
}

export function getReadableFile({ database, user }, fileKey) {
  const file = findFile(database, fileKey);
  const isReadable =
    file?.uploadedBy === user.id ||
    listFileUses(database, fileKey).some(record => canRead(database, user, record));
  if (!isReadable) throw new ProblemError('not_found', `file ${fileKey} was not found`);
  return file;
}

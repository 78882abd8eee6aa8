import { MAX_FILE_SIZE_BYTES } from '@parafa/domain/limits';
import multer from 'multer';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { createUploadDirectory } from './storage.js';
import { assertValid, ProblemError, ValidationError } from '../../http/errors.js';

const TEXT_FIELDS = ['fileKey', 'fileName'];
const LIMITS = { files: 1, fields: 10, fieldSize: 4096 };

function toUploadError(error, maxSizeBytes) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ProblemError('file_too_large', `file exceeds ${maxSizeBytes} bytes`, {
      errors: [{ field: 'file', code: 'file_too_large' }],
    });
  }
  if (error instanceof multer.MulterError) {
    const code = error.code === 'LIMIT_UNEXPECTED_FILE' ? 'unknown_field' : 'invalid';
    return new ValidationError([{ field: error.field ?? 'file', code }]);
  }
  // A failed system call, such as a write to a full disk, is not the client's error.
  if (error.syscall) return error;
  return new ProblemError('malformed_request', `invalid multipart body: ${error.message}`, {
    errors: [{ field: 'file', code: 'invalid' }],
  });
}

function validateTextField([field, value], textFields) {
  if (!textFields.includes(field)) return [{ field, code: 'unknown_field' }];
  return typeof value === 'string' ? [] : [{ field, code: 'invalid' }];
}

/** Streams the `file` part to a temporary file, which exists only while `handleUpload` runs. */
export async function receiveUpload(options, handleUpload) {
  const { request, response, dataDirectory } = options;
  const { maxSizeBytes = MAX_FILE_SIZE_BYTES, textFields = TEXT_FIELDS } = options;
  const parseMultipart = multer({
    dest: await createUploadDirectory(dataDirectory),
    defParamCharset: 'utf8',
    limits: { ...LIMITS, fileSize: maxSizeBytes },
  }).single('file');
  await promisify(parseMultipart)(request, response).catch(error => {
    throw toUploadError(error, maxSizeBytes);
  });

  const { file, body } = request;
  if (!file) throw new ValidationError([{ field: 'file', code: 'required' }]);
  try {
    assertValid(Object.entries(body).flatMap(entry => validateTextField(entry, textFields)));
    return await handleUpload({
      temporaryPath: file.path,
      fileKey: body.fileKey,
      fileName: body.fileName ?? file.originalname,
      mimeType: file.mimetype,
    });
  } finally {
    await rm(file.path, { force: true });
  }
}

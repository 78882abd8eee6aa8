/** The condition that a record uses the row of `files`. */
export const IS_FILE_USED_SQL =
  'EXISTS (SELECT 1 FROM file_uses WHERE file_uses.file_key = files.file_key)';

export function findFile(database, fileKey) {
  return database.getRow(
    `SELECT file_key AS fileKey, storage_name AS storageName, file_name AS fileName,
       mime_type AS mimeType, size_bytes AS sizeBytes, sha256, uploaded_by AS uploadedBy
     FROM files WHERE file_key = @fileKey`,
    { fileKey },
  );
}

/** Only its uploader can attach a file to a record. */
export function findOwnFile({ database, userId }, fileKey) {
  const file = findFile(database, fileKey);
  return file?.uploadedBy === userId ? file : undefined;
}

export function insertFile(database, file) {
  database.execute(
    `INSERT INTO files (file_key, org_id, storage_name, file_name, mime_type, size_bytes, sha256, uploaded_by, created_at)
     VALUES (@fileKey, @orgId, @storageName, @fileName, @mimeType, @sizeBytes, @sha256, @uploadedBy, @createdAt)`,
    file,
  );
}

export function restartRetention(database, fileKey) {
  database.execute('UPDATE files SET unused_since = NULL WHERE file_key = @fileKey', { fileKey });
}

/** Whoever may read the record may read these files. */
export function setFileUses(database, { entity, id }, fileKeys) {
  database.execute('DELETE FROM file_uses WHERE record_id = @id AND entity = @entity', {
    entity,
    id,
  });
  for (const fileKey of new Set(fileKeys)) {
    database.execute(
      'INSERT INTO file_uses (file_key, entity, record_id) VALUES (@fileKey, @entity, @id)',
      { fileKey, entity, id },
    );
  }
}

export function listFileUses(database, fileKey) {
  return database.getRows(
    'SELECT entity, record_id AS id FROM file_uses WHERE file_key = @fileKey',
    { fileKey },
  );
}

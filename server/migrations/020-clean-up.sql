-- When the clean-up job first found the file in no record.
ALTER TABLE files ADD COLUMN unused_since TEXT;
CREATE INDEX files_by_unused_since ON files (unused_since) WHERE unused_since IS NOT NULL;

-- Deleting a file checks this foreign key.
CREATE INDEX document_versions_by_file ON document_versions (file_key);

CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

-- The starter, until a deactivation hands the running process over.
ALTER TABLE processes ADD COLUMN owner_id TEXT REFERENCES users (id);
UPDATE processes SET owner_id = started_by;

DROP INDEX processes_by_starter;
CREATE INDEX processes_by_owner ON processes (owner_id);

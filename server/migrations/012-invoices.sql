-- The counterparty and the normalised sender's number of a registered invoice. Duplicates share it.
ALTER TABLE documents ADD COLUMN invoice_key TEXT;
UPDATE documents SET invoice_key = counterparty_id || ':' || lower(replace(external_number, ' ', ''))
  WHERE type = 'invoice' AND status <> 'draft';
CREATE INDEX documents_by_invoice_key ON documents (org_id, invoice_key, registered_at) WHERE invoice_key IS NOT NULL;

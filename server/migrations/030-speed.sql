ALTER TABLE products ADD COLUMN gross_price TEXT NOT NULL DEFAULT '0.00';
CREATE INDEX organisations_by_org ON organisations (org_id);
